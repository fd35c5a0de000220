/** The three ratings of a check-in, each with its labels for the values 1 to 5. */
export const RATING_SCALES = [
  { name: 'energy', title: 'Energy', labels: ['Drained', 'Low', 'Okay', 'Good', 'Great'], isHighGood: true },
  {
    name: 'hunger',
    title: 'Hunger',
    labels: ['None', 'Mild', 'Some', 'Often', 'Constant'],
    isHighGood: false,
  },
  {
    name: 'stress',
    title: 'Stress',
    labels: ['Calm', 'Mild', 'Some', 'High', 'Very high'],
    isHighGood: false,
  },
] as const;

export type RatingScale = (typeof RATING_SCALES)[number];
