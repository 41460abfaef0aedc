import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

const INVITATION_PATH = /(^|\/)d\/[^/?]+/;

/**
 * An invitation is the only screen with an address. In a browser every other screen shows the
 * address of Home, so a reload never opens a screen without its data.
 */
export function createLinking(publicUrl) {
  return {
    prefixes: [createURL(''), publicUrl],
    // With scenes, which CarPlay needs, only expo-linking knows the link that launched the app.
    getInitialURL: async () => (await Linking.getInitialURL()) ?? getLinkingURL(),
    config: {
      path: (Platform.OS === 'web' && process.env.EXPO_BASE_URL) || undefined,
      initialRouteName: 'Home',
      screens: { Home: '', JoinDrive: 'd/:shareToken' },
    },
    getStateFromPath: (path, config) =>
      INVITATION_PATH.test(path) ? getStateFromPath(path, config) : undefined,
    getPathFromState(state, config) {
      const route = state.routes.at(-1);
      const isInvitation = route.name === 'JoinDrive' && route.params?.shareToken;
      return getPathFromState({ routes: [isInvitation ? route : { name: 'Home' }] }, config);
    },
  };
}
