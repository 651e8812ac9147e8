import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

/** On the web both apps share one origin, and therefore one localStorage. */
const KEY_PREFIX = `${Constants.expoConfig?.slug ?? 'app'}.`;

export const plainStorage = AsyncStorage;

export function getStorageKey(area: 'plain' | 'secure', name: string): string {
  return `${KEY_PREFIX}${area}.${name}`;
}

export async function clearPlainStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getStorageKey('plain', ''))));
}
