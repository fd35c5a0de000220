import { render, screen } from '@testing-library/react-native';
import { useReducedMotion, withRepeat } from 'react-native-reanimated';

import { ExerciseFigure } from './ExerciseFigure';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
  withRepeat: jest.fn(() => 0),
}));

beforeEach(() => jest.clearAllMocks());

describe('ExerciseFigure', () => {
  it('repeats the movement when isAnimated is set', () => {
    useReducedMotion.mockReturnValue(false);

    render(<ExerciseFigure demonstration="gobletSquat" isAnimated />);

    expect(withRepeat).toHaveBeenCalledTimes(1);
  });

  it('draws a still figure under Reduce Motion', () => {
    useReducedMotion.mockReturnValue(true);

    render(<ExerciseFigure demonstration="gobletSquat" isAnimated />);

    expect(screen.getByTestId('figure-gobletSquat', { includeHiddenElements: true })).toBeTruthy();
    expect(withRepeat).not.toHaveBeenCalled();
  });

  it('draws nothing for an unknown demonstration', () => {
    render(<ExerciseFigure demonstration="constructor" />);

    expect(screen.toJSON()).toBeNull();
  });
});
