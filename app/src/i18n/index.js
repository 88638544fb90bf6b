import { getLocales } from 'expo-localization'
import i18n from 'i18next'
import { initReactI18next } from 'react-i18next'
import common from './english/common'
import games from './english/games'
import screens from './english/screens'

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...common, ...games, ...screens } } },
  lng: getLocales()[0]?.languageCode,
  fallbackLng: 'en',
  // React escapes what it draws, and a name must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
})

/**
 * For parts that are drawn by the hundred, where `useTranslation` is a measurable cost. The
 * language is set once, at launch, so they lose nothing by it.
 */
export const { t } = i18n

export default i18n
