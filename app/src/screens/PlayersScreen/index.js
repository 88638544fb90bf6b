import { memo, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useResource } from '../../api'
import { Loaded, PillTabs, Screen } from '../../components'
import { t } from '../../i18n'
import { spacing } from '../../theme'
import { PlayerList } from './PlayerList'
import { ORDERS } from './playerSearch'
import { SearchField } from './SearchField'
import { TeamFilter } from './TeamFilter'

const OrderChoice = memo(function OrderChoice({ order, onChange }) {
  const options = Object.keys(ORDERS).map((value) => ({
    value,
    label: t(`players.order.${value}`),
    spokenLabel: t(`players.orderInWords.${value}`),
  }))
  return (
    <PillTabs
      options={options}
      value={order}
      onChange={onChange}
      label={t('players.orders')}
      style={styles.orders}
    />
  )
})

function PlayerFinder() {
  const resource = useResource('players')
  const [query, setQuery] = useState('')
  const [teamId, setTeamId] = useState(null)
  const [order, setOrder] = useState('name')

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChange={setQuery} />
        <View style={styles.choices}>
          <TeamFilter teamId={teamId} onChange={setTeamId} />
          <OrderChoice order={order} onChange={setOrder} />
        </View>
      </View>
      <Loaded resource={resource}>
        {(players) => (
          <PlayerList
            players={players}
            query={query}
            teamId={teamId}
            order={order}
            onTeamChange={setTeamId}
          />
        )}
      </Loaded>
    </>
  )
}

export default function PlayersScreen() {
  return (
    // Neither iOS nor edge-to-edge Android shrinks the window for the keyboard. This view measures
    // itself from its parent's top, so it stays outside the header.
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID="players-screen">
      <Screen title={t('players.title')}>
        <PlayerFinder />
      </Screen>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { padding: spacing.s, gap: spacing.xs, paddingBottom: 0 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  orders: { flexBasis: 160, flexGrow: 1, maxWidth: 210 },
})
