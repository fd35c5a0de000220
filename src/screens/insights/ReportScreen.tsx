import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { InsightReport } from '../../api/generated';
import { AppText, Card, QueryView, Screen, SectionHeader, SkeletonCards } from '../../components';
import { CalculatedAt } from './CalculatedAt';
import { ExportButton } from './ExportButton';
import { TimezoneBanner } from './TimezoneBanner';

interface ReportScreenProps<Data> {
  query: UseQueryResult<Data, unknown>;
  report: InsightReport;
  /** The paragraphs of "How it's counted". */
  method: string[];
  children: (data: Data) => ReactNode;
}

/** The frame of one report: its figures, its method and its export. */
export function ReportScreen<Data extends { calculatedAt: string; timezone?: string }>({
  query,
  report,
  method,
  children,
}: ReportScreenProps<Data>) {
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[220, 140]} />}>
        {(data) => (
          <>
            {data.timezone ? <TimezoneBanner timezone={data.timezone} /> : null}
            {children(data)}
            <SectionHeader title="How it's counted" />
            <Card>
              {method.map((paragraph) => (
                <AppText key={paragraph} variant="caption" tone="muted">
                  {paragraph}
                </AppText>
              ))}
              <CalculatedAt calculatedAt={data.calculatedAt} />
            </Card>
            <ExportButton csvExport={{ url: '/insights/export', query: { report }, fileName: report }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
