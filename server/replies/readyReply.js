import { hash } from 'node:crypto'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'

import { LRUCache } from 'lru-cache'
import Negotiator from 'negotiator'

// The default of 11 takes some 50 times as long for a few percent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }
const ENCODERS = {
  br: (json) => brotliCompressSync(json, BROTLI),
  gzip: gzipSync,
  identity: Buffer.from,
}
const OFFERED = Object.keys(ENCODERS)

const encodings = new LRUCache({
  max: 100,
  memoMethod: (accepted) =>
    new Negotiator({ headers: { 'accept-encoding': accepted } }).encoding(OFFERED, {
      preferred: OFFERED,
    }) ?? 'identity',
})

/** A reply that is serialised once and compressed once, however many fans ask for it. */
export class ReadyReply {
  #encoded = {}
  #etag

  constructor(status, json) {
    this.status = status
    this.json = json
  }

  static of({ status, body }) {
    return new ReadyReply(status, JSON.stringify(body))
  }

  get etag() {
    return (this.#etag ??= `W/"${hash('sha1', this.json, 'base64url').slice(0, 12)}"`)
  }

  send(request, reply) {
    reply.header('cache-control', 'no-cache').header('vary', 'accept-encoding')
    if (this.status === 200) {
      reply.header('etag', this.etag)
      if (request.headers['if-none-match']?.includes(this.etag)) return reply.code(304).send()
    }
    const encoding = encodings.memo(request.headers['accept-encoding'] ?? 'identity')
    if (encoding !== 'identity') reply.header('content-encoding', encoding)
    this.#encoded[encoding] ??= ENCODERS[encoding](this.json)
    return reply.code(this.status).type('application/json').send(this.#encoded[encoding])
  }
}
