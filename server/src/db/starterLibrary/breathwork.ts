import { deriveStarterId } from './builders.js';

function createBreathwork(
  title: string,
  durationMin: number,
  [inhaleSeconds, holdInSeconds, exhaleSeconds, holdOutSeconds]: [number, number, number, number],
  description: string,
) {
  return {
    id: deriveStarterId(title),
    type: 'breathwork' as const,
    title,
    description,
    durationMin,
    equipment: [],
    exercises: [],
    breathPattern: { inhaleSeconds, holdInSeconds, exhaleSeconds, holdOutSeconds },
  };
}

const HOLD_CAUTION = 'If you are pregnant or feel light-headed, breathe through the holds.';

export const BREATHWORK = {
  box: createBreathwork(
    'Box breathing',
    5,
    [4, 4, 4, 4],
    `Four even sides to steady you on a busy day. ${HOLD_CAUTION}`,
  ),
  windDown: createBreathwork(
    'Wind-down breath',
    4,
    [4, 7, 8, 0],
    `A long, slow breath out to ease you toward sleep. ${HOLD_CAUTION}`,
  ),
  even: createBreathwork('Even breath', 6, [5, 0, 5, 0], 'Six smooth breaths a minute.'),
  longExhale: createBreathwork(
    'Long exhale',
    3,
    [4, 0, 6, 0],
    'Breathe out for longer than you breathe in, to settle after a workout or a hard moment.',
  ),
};
