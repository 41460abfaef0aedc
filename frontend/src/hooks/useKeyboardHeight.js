import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function getCurrentHeight() {
  return Keyboard.isVisible() ? Keyboard.metrics().height : 0;
}

/**
 * The height that the keyboard covers at the bottom of the window, which neither platform resizes.
 * Unlike `KeyboardAvoidingView`, it includes a keyboard that was open before the component mounted.
 */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(getCurrentHeight);

  useEffect(() => {
    function animateHeight(event, nextHeight) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }

    // Only iOS sends the "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', (event) => animateHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports only the part above the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}
