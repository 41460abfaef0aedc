import { Share } from 'react-native';

/** Opens the system share sheet with `message`. */
export async function shareMessage(message) {
  await Share.share({ message });
  return { isCopied: false };
}
