import { useRef } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { Icon, ThumbIconButton } from '../../components'
import { t } from '../../i18n'
import { colors, radius, spacing, TOUCH_TARGET } from '../../theme'

/** It looks like Paper's Searchbar, whose buttons are too small for a thumb and cannot be sized. */
export function SearchField({ value, onChange }) {
  const input = useRef(null)

  function clear() {
    onChange('')
    input.current.focus()
  }

  return (
    <View style={styles.field}>
      <Icon name="magnify" size={24} color={colors.mutedText} style={styles.icon} />
      <TextInput
        ref={input}
        value={value}
        onChangeText={onChange}
        role="searchbox"
        aria-label={t('players.search')}
        placeholder={t('players.search')}
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.link}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCorrect={false}
        style={styles.input}
      />
      {value !== '' && (
        <ThumbIconButton
          icon="close"
          label={t('players.clearSearch')}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  )
}

// The input fills the field, under both icons, so a tap anywhere on it starts a search.
const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.chipBackground,
  },
  icon: { position: 'absolute', left: spacing.l, pointerEvents: 'none' },
  clear: { position: 'absolute', right: spacing.xs },
  input: {
    minHeight: TOUCH_TARGET + spacing.s,
    paddingHorizontal: TOUCH_TARGET + spacing.xs,
    borderRadius: radius.pill,
    fontSize: 16,
    color: colors.text,
  },
})
