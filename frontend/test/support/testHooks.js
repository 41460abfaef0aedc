import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { clearItems } from 'expo-secure-store';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // Replies of a real server arrive at any moment, so updates are not confined to `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  clearItems();
  for (const entry of Paths.document.list()) entry.delete();
});
