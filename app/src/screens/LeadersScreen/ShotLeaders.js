import { hasStarted, isInProgress, orderLeaders } from '@hockey/rules'
import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import { EmptyState, GameWarning, Loaded, Notice } from '../../components'
import { t } from '../../i18n'
import { selectGamesOn, selectGameWarning, selectIsKnownShotless } from '../../redux'
import { DayKnown, useGameIds } from './day'
import { LeaderHeadings, LeaderRow } from './LeaderRow'
import { Ranking } from './Ranking'

const isFinal = (game) => game.state === 'final'

/** "None" is said only when it is known: a game in doubt may be well under way. */
function selectWhyEmpty(state, { date, gameIds, noGames }) {
  const isInDoubt = (game) => !isFinal(game) && selectGameWarning(state, game.id)
  if (selectGamesOn(state, date).some(isInDoubt)) return 'shotsUnknown'
  if (gameIds.length === 0) return noGames
  return gameIds.every((id) => selectIsKnownShotless(state, id)) ? 'noShots' : 'shotsUnknown'
}

function NoShooters(props) {
  const reason = useSelector((state) => selectWhyEmpty(state, props))
  return (
    <EmptyState icon="podium" title={t(`leaders.${reason}`)} body={t(`leaders.${reason}Hint`)} />
  )
}

/** `noGames` names the sentence for when `gameIds` is empty. */
function Shooters({ lines, date, gameIds, noGames }) {
  if (lines.length === 0) {
    return (
      <DayKnown date={date}>
        <NoShooters date={date} gameIds={gameIds} noGames={noGames} />
      </DayKnown>
    )
  }
  return (
    <>
      <LeaderHeadings />
      <Ranking lines={lines} Row={LeaderRow} />
    </>
  )
}

export function LiveLeaders({ date }) {
  const resource = useResource('leaders')
  const gameIds = useGameIds(date, isInProgress)
  const unfinishedIds = useGameIds(date, (game) => !isFinal(game))
  return (
    <>
      <GameWarning gameIds={unfinishedIds} />
      <Loaded resource={resource}>
        {(lines) => <Shooters lines={lines} date={date} gameIds={gameIds} noGames="noGames" />}
      </Loaded>
    </>
  )
}

/** Finished games are read once and live ones are pushed, so a day's list is the two together. */
function DayShooters({ finished, live, gameIds, date, noGames }) {
  const finalIds = useGameIds(date, isFinal)
  const lines = useMemo(() => {
    const isStillOn = ({ gameId }) => gameIds.includes(gameId) && !finished.gameIds.includes(gameId)
    return orderLeaders([...finished.leaders, ...live.filter(isStillOn)])
  }, [finished, live, gameIds])
  const missing = finalIds.filter((id) => !finished.gameIds.includes(id)).length
  return (
    <>
      {missing > 0 && lines.length > 0 && (
        <Notice icon="progress-download" text={t('leaders.gamesMissing', { count: missing })} />
      )}
      <Shooters lines={lines} date={date} gameIds={gameIds} noGames={noGames} />
    </>
  )
}

export function DayLeaders({ date, noGames }) {
  const finishedGames = useResource('finishedLeaders', date)
  const liveGames = useResource('leaders')
  const gameIds = useGameIds(date, hasStarted)
  const allIds = useGameIds(date, () => true)
  const day = { date, gameIds, noGames }
  return (
    <DayKnown date={date}>
      <GameWarning gameIds={allIds} />
      <Loaded resource={finishedGames}>
        {(finished) => (
          <Loaded resource={liveGames}>
            {(live) => <DayShooters finished={finished} live={live} {...day} />}
          </Loaded>
        )}
      </Loaded>
    </DayKnown>
  )
}
