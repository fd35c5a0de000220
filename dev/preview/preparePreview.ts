import { TextInput } from 'react-native';

import { colors } from '../../src/theme';

/** Makes the browser behave like a phone where the app's libraries assume one. */
export function preparePreview(): void {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // Desktop browsers lack the share sheet that React Native's Share opens; the text goes to the clipboard.
  navigator.share ??= (data) => navigator.clipboard.writeText(data?.text ?? '');

  const style = document.createElement('style');
  style.textContent = `body { background: ${colors.background}; } input, textarea { outline: none; } textarea { field-sizing: content; }`;
  document.head.append(style);
}
