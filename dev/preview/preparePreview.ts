import { TextInput } from 'react-native';

import { colors } from '../../src/theme';

/** Makes the browser behave like a phone where the app's libraries assume one. */
export function preparePreview(): void {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  style.textContent = `body { background: ${colors.background}; } input, textarea { outline: none; } textarea { field-sizing: content; }`;
  document.head.append(style);
}
