import { Linking } from 'react-native';

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the page of `store` on which the user changes or cancels a subscription. */
export function openSubscriptionManagement(store) {
  return Linking.openURL(MANAGEMENT_URLS[store]);
}
