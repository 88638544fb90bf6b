import { hasStarted } from '@hockey/rules'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { gameStatus } from '../../i18n/phrases'
import { colors } from '../../theme'
import { formatDay } from '../../time'
import { CardText, scaled } from './cardScale'

function Side({ game, side, color }) {
  const { t } = useTranslation()
  const isStarted = hasStarted(game)
  const isHome = side === 'home'
  const sog = game[`${side}Sog`]
  return (
    <View style={[styles.side, isHome && styles.mirrored]}>
      <View style={[styles.edge, { backgroundColor: color }]} />
      <View style={isHome && styles.homeNames}>
        <CardText size={20} isBold>
          {game[`${side}Abbrev`]}
        </CardText>
        {isStarted && sog !== null && (
          <CardText size={11} color={colors.mutedText}>
            {t('share.teamShots', { count: sog })}
          </CardText>
        )}
      </View>
      {isStarted && (
        <CardText size={34} isBold style={styles.score}>
          {game[`${side}Score`]}
        </CardText>
      )}
    </View>
  )
}

export function CardScore({ game, teamColors }) {
  const { t } = useTranslation()
  return (
    <View style={styles.band}>
      <Side game={game} side="away" color={teamColors.away} />
      <View style={styles.middle}>
        <CardText size={13} isBold>
          {gameStatus(t, game)}
        </CardText>
        <CardText size={11} color={colors.mutedText}>
          {formatDay(game.date)}
        </CardText>
      </View>
      <Side game={game} side="home" color={teamColors.home} />
    </View>
  )
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    height: scaled(80),
    paddingHorizontal: scaled(14),
    backgroundColor: colors.shareCardBand,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: scaled(8) },
  mirrored: { flexDirection: 'row-reverse' },
  edge: { width: scaled(4), height: scaled(42), borderRadius: scaled(2) },
  homeNames: { alignItems: 'flex-end' },
  score: { flexGrow: 1, textAlign: 'center' },
  middle: { alignItems: 'center' },
})
