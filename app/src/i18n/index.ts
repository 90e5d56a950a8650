import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { LANGUAGES, strings, type Language } from '../resources/strings'

export const deviceLanguage: Language =
  getLocales()
    .map(({ languageCode }) =>
      LANGUAGES.find((language) => language === languageCode),
    )
    .find(Boolean) ?? 'en'

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: deviceLanguage,
  resources: {
    en: { translation: strings.en },
    pt: { translation: strings.pt },
  },
  initAsync: false,
  // React shows every string as text, so escaping here would only show entities.
  interpolation: { escapeValue: false },
})
