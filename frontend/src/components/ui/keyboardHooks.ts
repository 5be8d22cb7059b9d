import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** The height that a header, one field and a footer need. */
const MIN_FORM_HEIGHT = 280;

/** Returns 0 while the on-screen keyboard is closed. */
export function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      // Android has no `keyboardWillHide`.
      Keyboard.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardHeight;
}

/** Whether the keyboard leaves space only for the focused field, as on a phone in landscape. */
export function useIsKeyboardDominant(): boolean {
  const keyboardHeight = useKeyboardHeight();
  const { height } = useWindowDimensions();
  return keyboardHeight > 0 && height - keyboardHeight < MIN_FORM_HEIGHT;
}
