// What the app does for the fan's own choices, whichever screen is open.
import { isInProgress } from '@hockey/rules'
import { useKeepAwake } from 'expo-keep-awake'
import { useContext, useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useSelector, useStore } from 'react-redux'
import { SyncContext } from '../api'
import { useSave } from '../components'
import { tapOnce } from '../device'
import { t } from '../i18n'
import {
  fillInTarget,
  messagePosted,
  selectFollowedIds,
  selectPlayerGames,
  selectPreference,
  selectTodayGames,
} from '../redux'
import { AppMessages } from './AppMessages'
import { watchMoments } from './moments'

/** Keeps his games fresh, and gives him his first target once the server knows it. */
function FollowedPlayer({ playerId }) {
  const sync = useContext(SyncContext)
  const save = useSave()
  const firstTarget = useSelector((state) => selectPlayerGames(state, playerId)?.firstTarget)
  useEffect(() => sync.watch('playerGames', playerId), [sync, playerId])
  useEffect(() => {
    if (firstTarget) save(fillInTarget(playerId, firstTarget))
  }, [save, playerId, firstTarget])
  return null
}

function momentInWords({ name, target, line, hasScored, hasReached }) {
  const goals = { name, target, count: line.goalIds.length }
  if (hasScored) return t(hasReached ? 'moment.both' : 'moment.goal', goals)
  return t('moment.reached', { name, target })
}

function useMoments() {
  const store = useStore()
  useEffect(() => {
    function onMoment(moment) {
      store.dispatch(messagePosted(momentInWords(moment)))
      if (selectPreference(store.getState(), 'isTapOn')) tapOnce()
    }
    return watchMoments({ store, appState: AppState, onMoment })
  }, [store])
}

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

function ScreenKeptOn() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

const selectWantsScreenOn = (state) =>
  selectPreference(state, 'keepsScreenOn') && selectTodayGames(state).some(isInProgress)

export function Companion() {
  const playerIds = useSelector(selectFollowedIds)
  const wantsScreenOn = useSelector(selectWantsScreenOn)
  // A browser drops its wake lock when the page is hidden, so it is taken again on return.
  const isAway = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'background',
  )
  useMoments()

  return (
    <>
      {playerIds.map((playerId) => (
        <FollowedPlayer key={playerId} playerId={playerId} />
      ))}
      {wantsScreenOn && !isAway && <ScreenKeptOn />}
      <AppMessages />
    </>
  )
}
