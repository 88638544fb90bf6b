import { isInProgress } from '@hockey/rules'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, RadioButton, Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { AppDialog, Remark, Section, TeamBadge, ThumbButton } from '../../components'
import { t } from '../../i18n'
import {
  selectOpenCards,
  selectPreference,
  selectTodayGames,
  selectToday,
  selectDay,
} from '../../redux'
import { colors, spacing, TOUCH_TARGET } from '../../theme'
import { Stopwatch } from './Stopwatch'

const nameOf = (game) => t('delay.clock.game', { replace: game })

/** Today's games in progress. They stay listed while a change of delay has the day read again. */
function useGamesOn() {
  const isKnown = useSelector((state) => selectDay(state, selectToday(state)) !== undefined)
  const games = useSelector(selectTodayGames)
  const [lastKnown, setLastKnown] = useState(games)
  if (isKnown && games !== lastKnown) setLastKnown(games)
  return lastKnown.filter(isInProgress)
}

/** The game whose card is open, or else his team's, or else the first. */
function useLikeliestGame(games) {
  const openCards = useSelector(selectOpenCards)
  const teamId = useSelector((state) => selectPreference(state, 'favouriteTeamId'))
  return (
    games.find(({ id }) => id in openCards) ??
    games.find(({ homeId, awayId }) => [homeId, awayId].includes(teamId)) ??
    games[0]
  )
}

function GameDialog({ games, chosenId, onChoose }) {
  return (
    <AppDialog title={t('delay.clock.choose')} onDismiss={() => onChoose(chosenId)}>
      <Dialog.ScrollArea style={styles.choices}>
        <ScrollView>
          <RadioButton.Group value={chosenId} onValueChange={onChoose}>
            {games.map((game) => (
              <RadioButton.Item key={game.id} value={game.id} label={nameOf(game)} />
            ))}
          </RadioButton.Group>
        </ScrollView>
      </Dialog.ScrollArea>
    </AppDialog>
  )
}

/** Measures the delay against one game's clock. It never shows a score. */
export function ByTheClock({ onMeasured }) {
  const games = useGamesOn()
  const likeliest = useLikeliestGame(games)
  const [chosenId, setChosenId] = useState(null)
  const [isChoosing, setIsChoosing] = useState(false)
  const game = games.find(({ id }) => id === chosenId) ?? likeliest

  function choose(gameId) {
    setChosenId(gameId)
    setIsChoosing(false)
  }

  return (
    <Section title={t('delay.clock.title')}>
      {game ? (
        <>
          <View style={styles.game}>
            <View accessible aria-label={nameOf(game)} style={styles.teams}>
              <TeamBadge abbrev={game.awayAbbrev} size="large" />
              <Text style={styles.at}>{t('delay.clock.at')}</Text>
              <TeamBadge abbrev={game.homeAbbrev} size="large" />
            </View>
            {games.length > 1 && (
              <ThumbButton onPress={() => setIsChoosing(true)}>
                {t('delay.clock.change')}
              </ThumbButton>
            )}
          </View>
          <Stopwatch key={game.id} gameId={game.id} onMeasured={onMeasured} />
          {isChoosing && <GameDialog games={games} chosenId={game.id} onChoose={choose} />}
        </>
      ) : (
        <Remark>{t('delay.clock.noGame')}</Remark>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  game: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  teams: { flexDirection: 'row', alignItems: 'center', gap: spacing.s, minHeight: TOUCH_TARGET },
  at: { color: colors.mutedText },
  choices: { paddingHorizontal: spacing.s },
})
