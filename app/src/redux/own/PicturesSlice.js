import * as z from 'zod/mini'
import { createOwnRecords } from './ownRecords'

const file = { id: z.string(), createdAt: z.iso.datetime(), fileUri: z.string() }
const game = z.object({ state: z.string(), awayAbbrev: z.string(), homeAbbrev: z.string() })

/** The list of the pictures that the fan saved, newest first. `savePicture.js` changes it. */
export const pictures = createOwnRecords({
  name: 'pictures',
  key: 'shareCards',
  shape: z.union([z.object({ ...file, game }), z.object({ ...file, myPlayersDate: z.iso.date() })]),
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
})

export const selectPictures = pictures.selectAll
