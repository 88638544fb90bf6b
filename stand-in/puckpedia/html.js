const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#x27;' }

export const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (mark) => ENTITIES[mark])

export const simulatedPage = (title, body) =>
  `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${title}</title></head>` +
  `<body><p>Simulated page. It does not come from PuckPedia.</p>${body}</body></html>`

/**
 * Markup sent late, as React streams it: a mark is left in place, and the piece follows at the
 * end of the body with a script call that moves it there.
 */
export function createStream() {
  const pieces = []

  function defer(html, markKind, moveCall) {
    const serial = pieces.length.toString(16)
    const [markId, pieceId] = [`${markKind}:${serial}`, `S:${serial}`]
    pieces.push(
      `<div hidden id="${pieceId}">${html}</div><script>${moveCall(markId, pieceId)}</script>`,
    )
    return `<template id="${markId}"></template>`
  }

  return {
    segment: (html) => defer(html, 'P', (mark, piece) => `$RS("${piece}","${mark}")`),
    suspense(html, fallback) {
      const mark = defer(html, 'B', (mark, piece) => `$RC("${mark}","${piece}")`)
      return `<!--$?-->${mark}${fallback}<!--/$-->`
    },
    // Inner pieces are built first, but a browser needs the outer ones first.
    flush: () => pieces.toReversed().join(''),
  }
}

const FLIGHT_CHUNK_LENGTH = 512

/** Next.js's way of embedding data: JSON cut anywhere into strings, each pushed by a script. */
export function flightScripts(props) {
  const row = `5:${JSON.stringify(['$', '$L6', null, props])}\n`
  return row
    .match(new RegExp(`.{1,${FLIGHT_CHUNK_LENGTH}}`, 'gs'))
    .map((chunk) => JSON.stringify([1, chunk]).replaceAll('<', '\\u003c'))
    .map((push) => `<script>self.__next_f.push(${push})</script>`)
    .join('')
}
