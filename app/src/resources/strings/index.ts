// Each area's file holds its strings in every language. No key uses `count`: Hermes has no plural rules.
import * as alerts from './alerts'
import * as browse from './browse'
import * as common from './common'
import * as live from './live'
import * as match from './match'
import * as settings from './settings'
import * as streams from './streams'

export const LANGUAGES = ['en', 'pt'] as const
export type Language = (typeof LANGUAGES)[number]

export interface StringResources {
  alerts: typeof alerts.en
  browse: typeof browse.en
  common: typeof common.en
  live: typeof live.en
  match: typeof match.en
  settings: typeof settings.en
  streams: typeof streams.en
}

const inLanguage = (language: Language): StringResources => ({
  alerts: alerts[language],
  browse: browse[language],
  common: common[language],
  live: live[language],
  match: match[language],
  settings: settings[language],
  streams: streams[language],
})

export const strings: Record<Language, StringResources> = {
  en: inLanguage('en'),
  pt: inLanguage('pt'),
}
