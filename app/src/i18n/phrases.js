// Wording that depends on a game or a player, shared by every screen. `t` is i18next's.
import { REGULATION_PERIODS } from '@hockey/rules'
import { formatTime } from '../time'

/** "2nd", "OT", "3OT" or "SO". */
export function periodName(t, { period, periodType }) {
  if (periodType === 'SO') return t('clock.shootout')
  const overtime = period - REGULATION_PERIODS
  if (overtime <= 0) return t(`clock.period${Math.max(period, 1)}`)
  return overtime === 1 ? t('clock.overtime') : t('clock.laterOvertime', { number: overtime })
}

/** "12:24 · 3rd", "1st INT", "SO", "Final/OT", "7:30 PM", "TBD" or "PPD". */
export function gameStatus(t, game) {
  const period = periodName(t, game)
  switch (game.state) {
    case 'live':
      return game.periodType === 'SO' ? period : t('clock.running', { clock: game.clock, period })
    case 'intermission':
      return t('clock.intermission', { period })
    case 'final':
      return game.period > REGULATION_PERIODS ? t('clock.finalAfter', { period }) : t('clock.final')
    case 'postponed':
      return t('clock.postponed')
    default:
      return game.isStartTimeTbd ? t('clock.undecided') : formatTime(game.startTime)
  }
}

/** A slot as it is spoken: "RW2" is "right wing line 2". */
export function slotInWords(t, slot) {
  const [, code, number] = slot.match(/^(\D*)(\d*)/)
  const position = t(`position.${code}`, code)
  if (!number) return position
  if (code === 'G') return t(`slot.${slot}`, position)
  return t(code === 'D' ? 'slot.pair' : 'slot.line', { position, number })
}

/** One sentence for a screen reader, from the parts that apply. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ')
