import { getCalendars, getLocales } from 'expo-localization'
import i18n from 'i18next'
import memoize from 'memoize'
import QuickLRU from 'quick-lru'
import { initReactI18next } from 'react-i18next'
import { set24HourClock } from '../time'
import english from './english'

set24HourClock(getCalendars()[0]?.uses24hourClock)

i18n.use(initReactI18next).init({
  resources: { en: { translation: english } },
  lng: getLocales()[0]?.languageCode,
  fallbackLng: 'en',
  // React escapes what it draws, and a name must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
})

/**
 * The language is set once, at launch, so no component needs a hook to follow it, and a phrase can
 * be remembered: rows repeat the same few, and looking them up was a tenth of a list's drawing.
 */
export const t = memoize(i18n.t, {
  cacheKey: JSON.stringify,
  cache: new QuickLRU({ maxSize: 1000 }),
})
