import { StyleSheet } from 'react-native'
import { t } from '../../../../i18n'
import { CardText } from '../CardText'
import { useCardLayout } from '../layout'

/** A skater's large figure, and his SSLG beside it. */
export function Figures({ line: { gameId, playerId, sslg }, main, mainName, color, detailColor }) {
  const layout = useCardLayout()
  return (
    <>
      <CardText
        testID={`${mainName}-${gameId}-${playerId}`}
        style={[
          styles.main,
          main === 0 && styles.zero,
          { width: layout[`${mainName}Width`], color },
        ]}
      >
        {main ?? t('unknown.figure')}
      </CardText>
      <CardText
        testID={`sslg-${gameId}-${playerId}`}
        style={[styles.sslg, { width: layout.sslgWidth, color: detailColor }]}
      >
        {sslg ?? t('unknown.figure')}
      </CardText>
    </>
  )
}

const styles = StyleSheet.create({
  main: { fontSize: 22, fontWeight: '700', textAlign: 'right' },
  zero: { fontSize: 17, fontWeight: '400' },
  sslg: { fontSize: 13, textAlign: 'right' },
})
