import { describe, expect, test } from 'vitest';
import { chooseCorrection } from './spelling.js';

describe('chooseCorrection', () => {
  test.each(['samon', 'sallmon', 'salmin', 'slamon'])('corrects the single edit in "%s"', (typedStem) => {
    expect(chooseCorrection(typedStem, [{ stem: 'salmon', foodCount: 1, similarity: 0.2 }])).toBe('salmon');
  });

  test('prefers the more frequent of two candidates one edit away', () => {
    const candidates = [
      { stem: 'beet', foodCount: 10, similarity: 0.4 },
      { stem: 'beef', foodCount: 900, similarity: 0.4 },
    ];
    expect(chooseCorrection('beeg', candidates)).toBe('beef');
  });

  test('returns undefined when no candidate is close', () => {
    expect(chooseCorrection('xyzzy', [{ stem: 'pizza', foodCount: 50, similarity: 0.1 }])).toBeUndefined();
  });
});
