import { foldName } from '#rules'

const GROUPS = { LW: 'F', C: 'F', RW: 'F', D: 'D', G: 'G' }

const surnameKey = ({ lastName }) => foldName(lastName).replaceAll(' ', '')
const only = (list) => (list.length === 1 ? list[0] : null)
const shareNumber = (tile, player) => Number.isInteger(tile.number) && tile.number === player.number

export const shareGroup = (tile, player) => GROUPS[tile.position] === GROUPS[player.position]

/** The players with a tile's surname, wherever they play. */
export function namesakesOf(tile, players) {
  const key = surnameKey(tile)
  return players.filter((player) => surnameKey(player) === key)
}

/** Mitch is Mitchell, but Jack is not Luke. */
function shareFirstName(...men) {
  const [one, other] = men.map(({ firstName }) => foldName(firstName).replaceAll(' ', ''))
  return one.startsWith(other) || other.startsWith(one)
}

/** With another number he is the same man renumbered, or a newcomer: only his given name can tell. */
function couldBe(tile, player) {
  if (shareNumber(tile, player)) return true
  if (tile.firstName && player.firstName) return shareFirstName(tile, player)
  return !Number.isInteger(tile.number) || !Number.isInteger(player.number)
}

function settle(candidates, hasRightNumber) {
  return only(candidates) ?? only(candidates.filter(hasRightNumber))
}

/**
 * The player of each tile (`{ firstName, lastName, number, position }`), or null while in doubt.
 * A tile picks among its namesakes, and a player then picks among the tiles that claim him.
 */
export function matchTiles(tiles, players) {
  const claims = tiles.map((tile) => {
    const candidates = namesakesOf(tile, players).filter((player) => shareGroup(tile, player))
    const likeliest = settle(candidates, (player) => shareNumber(tile, player))
    return { tile, player: likeliest && couldBe(tile, likeliest) ? likeliest : null }
  })
  return claims.map((claim) => {
    if (!claim.player) return null
    const rivals = claims.filter(({ player }) => player === claim.player)
    return settle(rivals, ({ tile, player }) => shareNumber(tile, player)) === claim
      ? claim.player
      : null
  })
}
