// The native halves of view-shot, the media library and the share sheet, as their source behaves.

/** What a test may set about the phone, and what it then finds there. */
export const phone = {}

export function resetPhone() {
  Object.assign(phone, { hasMediaLibrary: true, grantsPhotos: true })
  Object.assign(phone, { captures: [], permissionRequests: [], photos: [], sent: [] })
}

// Loaded late, because these modules ask for their native halves as they load.
const fileAt = (...parts) => new (require('expo-file-system').File)(...parts)
const system = () => require('react-native')
const isIos = () => system().Platform.OS === 'ios'

function read(uri) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported')
  return fileAt(uri).textSync()
}

let captureCount = 0

export const viewShot = {
  /** The "PNG" holds its size in pixels. iOS measures in points, and answers with a bare path. */
  async captureRef(_view, { width, height }) {
    const scale = isIos() ? system().PixelRatio.get() : 1
    const file = fileAt(require('expo-file-system').Paths.cache, `${(captureCount += 1)}.png`)
    file.write(`${width * scale}×${height * scale}`)
    phone.captures.push(file)
    return isIos() ? file.uri.replace('file://', '') : file.uri
  },

  releaseCapture(location) {
    const uri = isIos() ? `file://${location}` : location
    phone.captures.find((file) => file.uri === uri)?.delete()
  },
}

const mediaLibrary = {
  Album: class {},
  Query: class {},
  Asset: class {
    static async create(uri) {
      const isFreeToAdd = !isIos() && system().Platform.Version >= 30
      const isGranted = phone.grantsPhotos && phone.permissionRequests.length > 0
      if (!isFreeToAdd && !isGranted) throw new Error('Missing permission to add photos')
      phone.photos.push(read(uri))
    }
  },

  async requestPermissionsAsync(writeOnly) {
    phone.permissionRequests.push(writeOnly ? 'add' : 'read')
    return { granted: phone.grantsPhotos }
  },
}

export const NATIVE_HALVES = {
  get ExpoMediaLibraryNext() {
    return phone.hasMediaLibrary ? mediaLibrary : null
  },
  ExpoSharing: {
    async shareAsync(uri) {
      phone.sent.push(read(uri))
    },
  },
}
