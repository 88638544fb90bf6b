import helmet from '@fastify/helmet'
import serveStatic from '@fastify/static'

// The export puts a hash of its content in the name of every file under these folders.
const FINGERPRINTED = /[\\/](_expo|assets)[\\/]/
const PAGES = { '/app': 'index.html', '/app/*': 'index.html', '/privacy': 'privacy.html' }

/** The app's web build, at `/` and under `/app/`. */
export async function web(app, { webDir }) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // It would break plain HTTP on a home network.
        upgradeInsecureRequests: null,
      },
    },
  })
  await app.register(serveStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isFingerprinted = FINGERPRINTED.test(path.slice(webDir.length - 1))
      const lifetime = isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache'
      response.setHeader('cache-control', lifetime)
      response.setHeader('vary', 'accept-encoding')
    },
  })
  for (const [url, file] of Object.entries(PAGES)) {
    app.get(url, { schema: { hide: true } }, (request, reply) => reply.sendFile(file))
  }
}
