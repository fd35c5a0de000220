import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getCurrentUser,
  type ExportInsightMembersData,
  type ExportInsightReportData,
} from '../../api/generated';
import {
  getContentRankingOptions,
  getInsightsOptions,
  listInsightMembersInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { client } from '../../api/generated/client.gen';
import { useServices } from '../../services/services';
import { usePagedQuery } from '../usePagedQuery';
import { useSharedDownload } from '../useSharedDownload';

/** A refetch can make the server recalculate every report, so the screens share one response. */
const STALE_TIME_MS = 5 * 60_000;

export type MemberGroup = ExportInsightMembersData['query'];

export type CsvExport = { fileName: string } & (
  Pick<ExportInsightReportData, 'url' | 'query'> | Pick<ExportInsightMembersData, 'url' | 'query'>
);

export function useInsights() {
  return useQuery({ ...getInsightsOptions(), staleTime: STALE_TIME_MS, subscribed: useIsFocused() });
}

export function useContentRanking() {
  return useQuery({ ...getContentRankingOptions(), staleTime: STALE_TIME_MS, subscribed: useIsFocused() });
}

export function useInsightMembers(query: MemberGroup) {
  return usePagedQuery({ ...listInsightMembersInfiniteOptions({ query }), subscribed: useIsFocused() });
}

export function useShareCsv() {
  const { apiUrl } = useServices();
  const { shareDownload, receivedBytes } = useSharedDownload();
  const mutation = useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn({ url, query, fileName }: CsvExport) {
      // The native download bypasses the API client, which refreshes an expired access token.
      await getCurrentUser({ throwOnError: true });
      await shareDownload({
        url: client.buildUrl({ baseUrl: apiUrl, url, query }),
        fileName: `sorrel-${fileName}.csv`,
        mimeType: 'text/csv',
      });
    },
  });
  return { ...mutation, receivedBytes };
}
