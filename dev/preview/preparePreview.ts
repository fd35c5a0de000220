import { TextInput } from 'react-native';

import { colors } from '../../src/theme';

function resetClippedView({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
    target.scrollTo(0, 0);
}

/** Makes the browser behave like a phone where the app's libraries assume one. */
export function preparePreview(): void {
  // Sheets call this function, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  // A browser scrolls a view with hidden overflow to show an input that is focused while its sheet slides in.
  document.addEventListener('scroll', resetClippedView, { capture: true });

  // NetInfo listens to `navigator.connection`, on which a headless browser does not report every change.
  const { connection } = navigator as Navigator & { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }

  // Desktop browsers lack the share sheet that React Native's Share opens; the text goes to the clipboard.
  navigator.share ??= (data) => navigator.clipboard.writeText(data?.text ?? '');

  const style = document.createElement('style');
  style.textContent = `body { background: ${colors.background}; } input, textarea { outline: none; } textarea { field-sizing: content; }`;
  document.head.append(style);
}
