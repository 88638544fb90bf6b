import { formatChance, TARGETS } from '@hockey/rules'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon, useFollowTo } from '../../../components'
import { t } from '../../../i18n'
import { spoken } from '../../../i18n/phrases'
import { selectTarget } from '../../../redux'
import { colors, pressedStyle, radius, spacing, tabular, TOUCH_TARGET } from '../../../theme'

const WIDTH = 58
const GAP = 6
const MAX_SCALE = 1.5

/** `chance` is undefined when he has no game, and null while it is unknown. */
function Target({ target, chance, width, isChosen, onPress }) {
  const isReached = chance === 1
  const isMissed = chance === 0
  const percent = chance > 0 && !isReached ? formatChance(chance) : null
  const label = spoken(
    t('tonight.target', { target }),
    isReached && t('mine.outcome.reached'),
    isMissed && t('mine.outcome.missed'),
    percent && t('mine.chanceInWords', { chance: percent }),
  )

  return (
    <Pressable
      testID={`target-${target}`}
      role="radio"
      aria-checked={isChosen}
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        { width },
        isChosen && styles.chosen,
        pressed && pressedStyle,
      ]}
    >
      <Text maxFontSizeMultiplier={MAX_SCALE} style={styles.number}>
        {target}+
      </Text>
      {isReached && <Icon name="check-bold" color={colors.targetReached} />}
      {isMissed && <Icon name="close" color={colors.textOnHeat} />}
      {(percent || chance === null) && (
        <Text maxFontSizeMultiplier={MAX_SCALE} style={styles.chance}>
          {percent ?? t('unknown.figure')}
        </Text>
      )}
    </Pressable>
  )
}

/** 1+ to 10+, each with its chance from `atLeast`. Choosing one follows him to that number. */
export function Targets({ player, atLeast }) {
  const chosen = useSelector((state) => selectTarget(state, player.playerId))
  const followTo = useFollowTo()
  const scroller = useRef(null)
  const [shownWidth, setShownWidth] = useState(0)
  const hasChances = Boolean(atLeast)
  const width = WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_SCALE)

  // Not on each shot or tap, which would move the row under a thumb.
  const centreHisTarget = useEffectEvent(() => {
    const reached = atLeast?.filter((chance) => chance === 1).length ?? 0
    const target = chosen ?? Math.max(player.firstTarget ?? 1, reached + 1)
    const middle = spacing.m + (target - 0.5) * (width + GAP)
    scroller.current?.scrollTo({ x: Math.max(0, middle - shownWidth / 2), animated: false })
  })
  useEffect(() => {
    if (shownWidth > 0) centreHisTarget()
  }, [shownWidth, hasChances])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t('tonight.targets')}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setShownWidth(nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={styles.targets}
    >
      {TARGETS.map((target) => (
        <Target
          key={target}
          target={target}
          chance={atLeast?.[target - 1]}
          width={width}
          isChosen={target === chosen}
          onPress={() => followTo(player, target)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.m, marginTop: spacing.xs },
  targets: { gap: GAP, paddingHorizontal: spacing.m },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: colors.clear,
    backgroundColor: colors.targetBackground,
  },
  chosen: { borderColor: colors.targetChasing, backgroundColor: colors.chosenTargetBackground },
  number: { ...tabular, fontSize: 15, lineHeight: 20, fontWeight: '700', color: colors.text },
  chance: { ...tabular, fontSize: 12, lineHeight: 16, color: colors.textOnHeat },
})
