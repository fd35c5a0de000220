import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { API_URL, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ContentReportScreen } from './ContentReportScreen';
import { InsightMembersScreen } from './InsightMembersScreen';
import { InsightsSegment } from './InsightsSegment';
import { RepliesReportScreen } from './RepliesReportScreen';
import { RevenueReportScreen } from './RevenueReportScreen';

const EMPTY_INSIGHTS = {
  calculatedAt: new Date(2026, 11, 20, 9, 23).toISOString(),
  timezone: 'America/New_York',
  month: '2027-01',
  members: { payingCount: 0, newCount: 0, trialCount: 0, notRenewingCount: 0, paymentDueCount: 0 },
  revenue: { currencies: [], unpricedMonths: [] },
  retention: { curve: [], groups: [] },
  funnel: [],
  replies: [],
};

const LATE_REPLIES = {
  coach: { id: 'dana', displayName: 'Dana Reyes' },
  questionCount: 5,
  onTimeCount: 3,
  onTimePercent: 60,
  overdueCount: 1,
  medianMinutes: 780,
};

function renderForLead(element, insights = {}, shareDownload = jest.fn()) {
  mockApi('get', '/insights', { ...EMPTY_INSIGHTS, ...insights });
  return renderWithProviders(element, {
    account: createStaff({ role: 'lead' }),
    services: { fileSharer: { shareDownload } },
  });
}

function renderMembers(query, items, shareDownload?) {
  mockApi('get', '/insights/members', { items, nextCursor: null });
  const params = { query, title: 'October 2026', description: 'Joined in October.' };
  return renderForLead(<InsightMembersScreen route={{ params }} />, {}, shareDownload);
}

const bea = { id: 'bea', displayName: 'Bea', coachName: 'Dana Reyes', date: '2026-12-20T12:00:00Z' };

test('the overview lists each currency separately', async () => {
  const currencies = [
    { currencyCode: 'USD', memberCount: 7, monthlyMicros: 426_400_000, history: [] },
    { currencyCode: 'EUR', memberCount: 2, monthlyMicros: 105_000_000, history: [] },
  ];
  await renderForLead(<InsightsSegment />, { revenue: { currencies, unpricedMonths: [] } });

  expect(await screen.findByText('$426 · €105')).toBeOnTheScreen();
});

test('the overview shows calculatedAt', async () => {
  await renderForLead(<InsightsSegment />);

  expect(await screen.findByText('Last updated: Dec 20, 2026 at 9:23 AM')).toBeOnTheScreen();
});

test.each([
  ['the overview', <InsightsSegment key="overview" />],
  ['a report', <RevenueReportScreen key="report" />],
])("%s names a timezone that differs from the account's", async (_, element) => {
  await renderForLead(element, { timezone: 'America/Los_Angeles' });

  expect(await screen.findByText(/months follow Los Angeles time/)).toBeOnTheScreen();
});

test("the overview has no banner in the account's time zone", async () => {
  await renderForLead(<InsightsSegment />);

  await screen.findByText('Still with you');

  expect(screen.queryByText(/Updating for your time zone/)).toBeNull();
});

test('the export button shows receivedBytes during the download', async () => {
  mockApi('get', '/me', createStaff({ role: 'lead' }));
  const shareDownload = jest.fn(({ onProgress }) => new Promise(() => onProgress(300e3)));
  const { user } = await renderMembers({ group: 'paying' }, [bea], shareDownload);

  await user.press(await screen.findByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByRole('button', { name: '300 KB downloaded' })).toBeOnTheScreen();
});

test('a tile opens the members behind it', async () => {
  const { user, onNavigate } = await renderForLead(<InsightsSegment />);

  await user.press(await screen.findByText('not renewing'));

  expect(onNavigate).toHaveBeenCalledWith(
    'InsightMembers',
    expect.objectContaining({ query: { group: 'not_renewing' } }),
  );
});

test('the content report lists the ranking from its own request', async () => {
  const item = {
    id: 'legs',
    title: 'Legs',
    plannedCount: 6,
    finishedCount: 5,
    finishedPercent: 83,
    logCount: 5,
  };
  mockApi('get', '/insights/content', {
    calculatedAt: EMPTY_INSIGHTS.calculatedAt,
    mostFinished: [item],
    leastFinished: [],
    mostLogged: [],
  });
  await renderForLead(<ContentReportScreen />);

  expect(await screen.findByText('Finished 5 of 6 times')).toBeOnTheScreen();
});

test('a failed request offers Retry', async () => {
  mockApi('get', '/insights', createProblemResponse(403, 'role_forbidden'));
  await renderWithProviders(<InsightsSegment />, { account: createStaff({ role: 'lead' }) });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  ['2027-01', 'Not included: 2 paying members with no price on record.'],
  ['2026-11', 'Some payments up to November 2026 have no price on record, so those months show too little.'],
])('revenue names periods without a price that last until %s', async (month, expectedText) => {
  await renderForLead(<RevenueReportScreen />, {
    revenue: { currencies: [], unpricedMonths: [{ month, memberCount: 2 }] },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a coach's row opens the members with a late reply", async () => {
  const { user, onNavigate } = await renderForLead(<RepliesReportScreen />, { replies: [LATE_REPLIES] });

  await user.press(await screen.findByText('3 of 5 questions · typically 13 h · 1 still waiting'));

  expect(onNavigate).toHaveBeenCalledWith(
    'InsightMembers',
    expect.objectContaining({ query: { group: 'late_reply', coachId: 'dana' } }),
  );
});

test('a failed export shows an error', async () => {
  const shareDownload = jest.fn().mockRejectedValue(new Error('download failed'));
  const { user } = await renderForLead(<RepliesReportScreen />, {}, shareDownload);

  await user.press(await screen.findByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
});

test('a member whose paid period has ended is shown as unpaid', async () => {
  await renderMembers({ group: 'joined', month: '2026-10' }, [bea]);

  expect(await screen.findByText('Unpaid since Dec 20, 2026 · with Dana')).toBeOnTheScreen();
});

test("a member list's export has the list's query and the access token", async () => {
  const shareDownload = jest.fn();
  const { user } = await renderMembers({ group: 'joined', month: '2026-10' }, [bea], shareDownload);

  await user.press(await screen.findByRole('button', { name: 'Export as CSV' }));

  await waitFor(() =>
    expect(shareDownload).toHaveBeenCalledWith({
      url: `${API_URL}/insights/members/export?group=joined&month=2026-10`,
      headers: { Authorization: 'Bearer access-1' },
      fileName: 'sorrel-october-2026.csv',
      mimeType: 'text/csv',
      onProgress: expect.any(Function),
    }),
  );
});
