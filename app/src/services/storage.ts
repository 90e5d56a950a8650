import AsyncStorage from '@react-native-async-storage/async-storage'

/** Undefined when nothing is stored or it is damaged. The caller checks what it gets. */
export async function readStored(key: string): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? '')
  } catch {
    return undefined
  }
}

export const writeStored = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value))
