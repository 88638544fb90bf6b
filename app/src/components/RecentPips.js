import { RECENT_GAMES } from '@hockey/rules'
import Svg, { Path } from 'react-native-svg'
import { colors } from '../theme'

const PIP = { width: 4, step: 6, height: 9, missedHeight: 4 }

/** His last games, oldest first. One that fell short is lower as well as dimmer. */
export function RecentPips({ recentSog, target }) {
  const pipsWhere = (test, height) =>
    recentSog
      .map((sog, age) => {
        const x = (RECENT_GAMES - age) * PIP.step - PIP.width
        return test(sog) ? `M${x} ${PIP.height}v-${height}h${PIP.width}v${height}z` : ''
      })
      .join('')
  return (
    <Svg width={RECENT_GAMES * PIP.step} height={PIP.height} aria-hidden>
      <Path d={pipsWhere((sog) => sog >= target, PIP.height)} fill={colors.targetChasing} />
      <Path d={pipsWhere((sog) => sog < target, PIP.missedHeight)} fill={colors.targetOpenPip} />
    </Svg>
  )
}
