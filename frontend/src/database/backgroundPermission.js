import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'wasBackgroundLocationRequested';

export async function loadWasBackgroundRequested() {
  return (await AsyncStorage.getItem(KEY)) !== null;
}

export function saveBackgroundRequested() {
  return AsyncStorage.setItem(KEY, 'true');
}
