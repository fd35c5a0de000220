import { getBreathPhase, getBreathworkSeconds } from './breathPhases';

const PATTERN = { inhaleSeconds: 4, holdInSeconds: 7, exhaleSeconds: 8, holdOutSeconds: 0 };

test.each([
  [0, 'Breathe in', 4],
  [4, 'Hold', 7],
  [18, 'Breathe out', 1],
  [19, 'Breathe in', 4],
])('second %i of a 4-7-8 pattern is "%s" with %i seconds left', (elapsedSeconds, label, remainingSeconds) => {
  expect(getBreathPhase(PATTERN, elapsedSeconds)).toMatchObject({ label, remainingSeconds });
});

test('the duration is a whole number of breaths', () => {
  expect(getBreathworkSeconds(PATTERN, 1)).toBe(76);
});
