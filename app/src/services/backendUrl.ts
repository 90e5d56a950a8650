import Constants from 'expo-constants'

/** Empty on the web, where the backend serves the app itself. */
const ORIGIN: string = Constants.expoConfig?.extra?.apiUrl ?? ''

export const backendUrl = (path: string): string => ORIGIN + path
