import { clock, GAME_TYPES, REGULATION_PERIODS, toSeconds } from '../feed/clock.js'
import { isShootout } from '../feed/plays.js'
import { evenIce, fromSituationCode, isPenaltyShot, SIDES } from '../feed/situation.js'
import { playTimes } from './pace.js'
import { boxAfterEachPlay } from './penalties.js'
import { nextRelease, serve, skatersAllowed } from './penaltyBox.js'

const showsTheIce = ({ situationCode }) => situationCode && !isPenaltyShot(situationCode)

const iceAt = (play) => (play ? fromSituationCode(play.situationCode) : evenIce())

/** Where a finished game stood at any second between its first play and its last. */
export class Timeline {
  #game
  #boxes

  constructor(game) {
    this.#game = game
    this.#boxes = boxAfterEachPlay(game)
    this.playTimes = playTimes(game)
    this.length = this.playTimes.at(-1)
  }

  at(second) {
    const index = this.playTimes.findLastIndex((time) => time <= second)
    const [play, next] = this.#game.plays.slice(index, index + 2)
    const { periodDescriptor } = play
    const inIntermission = next.periodDescriptor.number !== periodDescriptor.number
    const secondsLeft = toSeconds(play.timeRemaining)
    const untilNext = inIntermission ? 0 : Math.max(0, secondsLeft - toSeconds(next.timeRemaining))
    const played = Math.min(Math.floor(second - this.playTimes[index]), untilNext)
    const running = played < untilNext
    const box = serve(this.#boxes[index], played)

    return {
      happened: this.#game.plays.slice(0, index + 1),
      periodDescriptor,
      clock: inIntermission
        ? clock(Math.ceil(this.playTimes[index + 1] - second), { inIntermission })
        : clock(secondsLeft - played, { running }),
      ice: running ? this.#iceInPlay(index, box) : this.#iceAtWhistle(index),
      penaltySeconds: isShootout(play) ? undefined : nextRelease(box),
    }
  }

  /** At a whistle the feed already shows who will take the faceoff. */
  #iceAtWhistle(index) {
    const ahead = this.#game.plays.slice(index + 1)
    return iceAt(ahead.find((play) => play.typeDescKey === 'faceoff' && showsTheIce(play)))
  }

  /** A penalty runs out between plays. The man is back if the box and the next play both say so. */
  #iceInPlay(index, box) {
    const { plays, gameType } = this.#game
    const ice = iceAt(plays.slice(0, index + 1).findLast(showsTheIce))
    const coming = iceAt(plays.slice(index + 1).find(showsTheIce))
    // In three-on-three overtime a penalty adds a man to the other side, so counts don't apply.
    const threeOnThree =
      plays[index].periodDescriptor.number > REGULATION_PERIODS && gameType !== GAME_TYPES.playoffs

    for (const side of SIDES) {
      if (threeOnThree && box[side].length > 0) continue
      const returned = Math.min(coming[side].skaters, skatersAllowed(box, side))
      ice[side].skaters = Math.max(ice[side].skaters, returned)
    }
    return ice
  }
}
