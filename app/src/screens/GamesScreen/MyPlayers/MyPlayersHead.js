import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, useSave } from '../../../components'
import { t } from '../../../i18n'
import { spoken } from '../../../i18n/phrases'
import { setPreference } from '../../../redux'
import { colors, pressedStyle, spacing, TOUCH_TARGET } from '../../../theme'
import { CardText } from '../LiveCard'

/** Folds the card and opens its picture. `hidesWarning` is true while folded over one. */
export const MyPlayersHead = memo(function MyPlayersHead({
  date,
  summary,
  isFolded,
  hidesWarning,
}) {
  const navigation = useNavigation()
  const save = useSave()

  return (
    <View style={styles.head}>
      <Pressable
        testID="my-players-head"
        role="button"
        aria-expanded={!isFolded}
        aria-label={spoken(t('mine.title'), summary, hidesWarning && t('mine.behind'))}
        onPress={() => save(setPreference('areMyPlayersFolded', !isFolded))}
        style={({ pressed }) => [styles.fold, pressed && pressedStyle]}
      >
        <Icon name="star" size={18} color={colors.followStar} />
        <View style={styles.words}>
          <CardText style={styles.title}>{t('mine.title')}</CardText>
          <View>
            <CardText style={styles.summary}>{summary}</CardText>
            {hidesWarning && (
              <CardText testID="game-warning" style={styles.warning}>
                {t('mine.behind')}
              </CardText>
            )}
          </View>
        </View>
        <Icon name={isFolded ? 'chevron-down' : 'chevron-up'} size={20} color={colors.mutedText} />
      </Pressable>
      {summary && (
        <Pressable
          testID="my-players-share"
          role="button"
          aria-label={t('mine.share')}
          onPress={() => navigation.navigate('ShareMyPlayers', { date })}
          style={({ pressed }) => [styles.share, pressed && pressedStyle]}
        >
          <Icon name="share-variant" size={18} color={colors.link} />
        </Pressable>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  head: { flexDirection: 'row' },
  fold: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    padding: spacing.xs,
    paddingLeft: spacing.m,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  title: { fontSize: 16, fontWeight: '600' },
  summary: { fontSize: 13, color: colors.mutedText },
  warning: { fontWeight: '500', color: colors.staleText },
  share: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
})
