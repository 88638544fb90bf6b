import { contains, load } from 'cheerio'

// React's calls: $RS(piece, mark) fills a gap, and $RC or $RR(mark, piece) ends a Suspense boundary.
const MOVE_CALL = /\$R([SCR])\(\s*["']([^"']+)["']\s*,\s*["']([^"']+)["']/g
const PAGE_END = /<\/(body|html)\s*>/i

function movesOf($) {
  return [...$('script').text().matchAll(MOVE_CALL)].map(([, call, first, second]) =>
    call === 'S'
      ? { pieceId: first, markId: second, hasFallback: false }
      : { pieceId: second, markId: first, hasFallback: true },
  )
}

/** What shows until a boundary's piece arrives: all from its mark to its closing comment. */
function fallbackAfter(mark) {
  const nodes = []
  let depth = 0
  for (let node = mark.next; node; node = node.next) {
    const comment = node.type === 'comment' ? node.data : ''
    if (comment.startsWith('$')) depth++
    if (comment === '/$' && depth-- === 0) return nodes
    nodes.push(node)
  }
  return []
}

/** Loads a page with its streamed pieces where a browser would put them. No script is run. */
export function loadStreamedPage(html) {
  if (!PAGE_END.test(html)) throw new Error('the page is cut short')
  const $ = load(html)
  const byId = new Map(
    $('[id]')
      .toArray()
      .map((element) => [element.attribs.id, element]),
  )
  for (const { pieceId, markId, hasFallback } of movesOf($)) {
    const [piece, mark] = [byId.get(pieceId), byId.get(markId)]
    if (!piece || !mark || contains(piece, mark)) continue
    if (hasFallback) $(fallbackAfter(mark)).remove()
    $(mark).replaceWith($(piece).contents())
    $(piece).remove()
  }
  $('script, style, link').remove()
  return $
}
