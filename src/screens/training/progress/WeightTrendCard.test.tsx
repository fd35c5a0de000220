import { screen } from '@testing-library/react-native';

import { MEMBER_ID } from '../../../../test/factories/accounts';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDaysToDate, formatShortDate, toLocalDate } from '../../../utils/dates';
import { WeightTrendCard } from './WeightTrendCard';

test('names a recent outlier and omits an old one', async () => {
  const today = toLocalDate();
  mockApi('get', '/members/:memberId/weight-trend', {
    points: [],
    weeklyRateKg: null,
    outliers: [
      { date: addDaysToDate(today, -21), weightKg: 83.6 },
      { date: today, weightKg: 31.8 },
    ],
  });

  await renderWithProviders(<WeightTrendCard memberId={MEMBER_ID} />);

  const expectedText = `Left out as unusual: 31.8 kg on ${formatShortDate(today)}.`;
  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('tells the member the weight pattern around a period', async () => {
  mockApi('get', '/members/:memberId/weight-trend', {
    points: [],
    weeklyRateKg: null,
    outliers: [],
    cycle: { days: [], weightPattern: { changeKg: 0.62, periodCount: 3 } },
  });

  await renderWithProviders(<WeightTrendCard memberId={MEMBER_ID} />);

  expect(await screen.findByText(/^Your weight usually runs 0.6 kg higher/)).toBeOnTheScreen();
});
