import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'preferences';

export async function loadPreferences() {
  return JSON.parse(await AsyncStorage.getItem(KEY));
}

export function savePreferences(preferences) {
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences));
}

export function deletePreferences() {
  return AsyncStorage.removeItem(KEY);
}
