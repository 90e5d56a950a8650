import type { ExpoConfig } from 'expo/config'
import { description, version } from '../package.json'

const BACKGROUND = '#121212'
const APP_ID = process.env.APP_ID ?? 'org.livematchtracker.app'

/** The backend's address on phones. The web build leaves it unset and uses its own origin. */
const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '') || undefined

const isNativeBuild = process.argv.some((arg) =>
  /^(prebuild|run:\w+)$/.test(arg),
)
if ((apiUrl || isNativeBuild) && !/^https?:\/\/\S+$/i.test(apiUrl ?? ''))
  throw new Error("API_URL must be the backend's http:// or https:// address")

const config: ExpoConfig = {
  name: 'Live Match Tracker',
  slug: 'live-match-tracker',
  scheme: 'livematchtracker',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: BACKGROUND,
    description,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND,
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-localization', { supportedLocales: ['en', 'pt'] }],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl },
}

export default config
