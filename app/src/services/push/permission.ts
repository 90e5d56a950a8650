import { Linking, PermissionsAndroid, Platform } from 'react-native'

const FIRST_ANDROID_TO_ASK = 33
const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS'

// React Native alone can ask only on Android. On iOS that is the production gateway's job.
const mustAsk = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_TO_ASK

export async function isAllowed(): Promise<boolean> {
  return !mustAsk() || PermissionsAndroid.check(NOTIFICATIONS)
}

export async function ask(): Promise<void> {
  if (mustAsk()) await PermissionsAndroid.request(NOTIFICATIONS)
}

export const openSettings = (): Promise<void> => Linking.openSettings()
