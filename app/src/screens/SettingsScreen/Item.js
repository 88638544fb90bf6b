import { View } from 'react-native'
import { List, Switch } from 'react-native-paper'

/** A row of Settings, whose words wrap rather than get cut. */
export function Item({ icon, ...props }) {
  return (
    <List.Item
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      left={(iconProps) => <List.Icon {...iconProps} icon={icon} />}
      {...props}
    />
  )
}

/** The whole row is the switch, to a thumb and to a screen reader. */
export function SwitchItem({ isOn, onChange, ...props }) {
  return (
    <Item
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      right={({ style }) => (
        <View inert aria-hidden style={[style, { pointerEvents: 'none' }]}>
          <Switch value={isOn} />
        </View>
      )}
      {...props}
    />
  )
}
