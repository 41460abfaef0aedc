import { setStringAsync } from 'expo-clipboard';

/** Opens the browser's share sheet with `message`, or copies it in a browser without one. */
export async function shareMessage(message) {
  if (!navigator.share) return { isCopied: await setStringAsync(message) };
  try {
    await navigator.share({ text: message });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
  return { isCopied: false };
}
