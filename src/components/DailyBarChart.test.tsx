import { fireEvent, render, screen } from '@testing-library/react-native';

import { listDates } from '../utils/dates';
import { DailyBarChart } from './DailyBarChart';

const WEEK_POINTS = [
  { date: '2027-01-09', value: 2000, goal: 2000 },
  { date: '2027-01-10', value: 2250, goal: 3000 },
];
const MONTH_POINTS = listDates('2027-01-01', 30).map((date, index) => ({
  date,
  value: index < 20 ? 1000 + index : null,
  goal: 2000,
}));

test('labels each bar of a week with its value', async () => {
  await render(<DailyBarChart points={WEEK_POINTS} summary="Water" />);

  expect(screen.getByText('2,000')).toBeOnTheScreen();
  expect(screen.getByText('2,250')).toBeOnTheScreen();
});

test('dims only the bars below the goal of their own day', async () => {
  await render(<DailyBarChart points={WEEK_POINTS} summary="Water" />);

  expect(screen.getByTestId('bar-2027-01-09')).not.toHaveStyle({ opacity: 0.42 });
  expect(screen.getByTestId('bar-2027-01-10')).toHaveStyle({ opacity: 0.42 });
});

test('shows the latest value of a month by default', async () => {
  await render(<DailyBarChart points={MONTH_POINTS} summary="Water" />);

  expect(screen.getByText('Jan 20: 1,019 of 2,000')).toBeOnTheScreen();
});

test('shows the value of the touched day of a month', async () => {
  await render(<DailyBarChart points={MONTH_POINTS} summary="Water" />);
  const chart = screen.getByRole('img', { name: 'Water' });

  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 45 } });

  expect(screen.getByText('Jan 5: 1,004 of 2,000')).toBeOnTheScreen();
});
