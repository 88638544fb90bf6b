import { z } from 'zod'

import { typedDelay } from '../delay/steps.js'
import { MISSING, REPLIES, keyOf } from '../replies/index.js'
import { ErrorReply } from '../replies/schemas/status.js'
import { PUBLIC_HEADERS } from './headers.js'

const params = z.object({
  id: z
    .string()
    .trim()
    .regex(/^\d{1,12}$/, "must be the NHL's numeric id"),
})

const describe = ({ route, summary, schema, query }) => ({
  summary,
  ...(route.includes(':id') && { params }),
  querystring: z.object({ ...query, delay: typedDelay }),
  response: { 200: schema, default: ErrorReply },
})

/** A route for each entry of the table of replies. It only picks a ready-made reply, and sends it. */
export async function routes(app, { replies }) {
  for (const [kind, entry] of Object.entries(REPLIES)) {
    const { route, idOf = (request) => request.params.id, trim = (whole) => whole } = entry
    app.get(route, { schema: describe(entry) }, (request, reply) => {
      const { delay } = request.query
      const whole =
        replies.get(keyOf(kind, idOf(request)), delay) ?? replies.get(keyOf(kind, MISSING), delay)
      trim(whole, request.query).send(request, reply.headers(PUBLIC_HEADERS))
    })
  }
}
