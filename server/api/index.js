import { STATUS_CODES } from 'node:http'

import swagger from '@fastify/swagger'
import Fastify from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod'

import { DESCRIPTION, NAME, VERSION } from '../product.js'
import { PUBLIC_HEADERS } from './headers.js'
import { limitRate } from './rateLimit.js'
import { routes } from './routes.js'
import { attachSockets } from './sockets.js'
import { web } from './web.js'

// Longer than the app's 15 s poll, so that a phone keeps one connection all evening.
const KEEP_ALIVE_MS = 72_000

const refuse = (reply, status, message) =>
  reply
    .code(status)
    .headers({ ...PUBLIC_HEADERS, 'access-control-expose-headers': 'date, retry-after' })
    .send({ error: STATUS_CODES[status], message })

const describeInput = ([{ instancePath, message }]) =>
  new Error(`${instancePath.slice(1)} ${message}.`)

/** The half of the server that fans talk to: REST, Socket.IO and the web app. */
export async function createApi({ replies, events, settings, webDir, log }) {
  function onError(error, request, reply) {
    if (error.statusCode < 500) return refuse(reply, error.statusCode, error.message)
    log.error(error)
    return refuse(reply, 500, 'Something went wrong on the server.')
  }

  const app = Fastify({
    trustProxy: settings.trustProxy,
    bodyLimit: 1024,
    requestTimeout: 30_000,
    keepAliveTimeout: KEEP_ALIVE_MS,
    forceCloseConnections: true,
    routerOptions: { ignoreTrailingSlash: true, caseSensitive: false },
    schemaErrorFormatter: describeInput,
    frameworkErrors: onError,
  })
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(onError)
  app.setNotFoundHandler((request, reply) =>
    refuse(reply, 404, 'There is no such route. /openapi.json lists them.'),
  )

  const allowRequest = await limitRate(app, settings)
  await app.register(swagger, {
    openapi: { info: { title: NAME, version: VERSION, description: DESCRIPTION } },
    transform: jsonSchemaTransform,
  })
  await app.register(routes, { replies })
  app.get('/openapi.json', { schema: { hide: true } }, (request, reply) =>
    reply.headers(PUBLIC_HEADERS).send(app.swagger()),
  )
  if (webDir) await app.register(web, { webDir })

  const sockets = attachSockets(app.server, { events, allowRequest })
  app.addHook('preClose', async () => sockets.close())
  return app
}
