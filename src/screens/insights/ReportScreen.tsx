import type { ReactNode } from 'react';

import type { InsightReport, Insights } from '../../api/generated';
import { AppText, Card, QueryView, Screen, SectionHeader, SkeletonCards } from '../../components';
import { useInsights } from '../../hooks/insights/useInsights';
import { ExportButton } from './ExportButton';

interface ReportScreenProps {
  report: InsightReport;
  /** The paragraphs of "How it's counted". */
  method: string[];
  children: (insights: Insights) => ReactNode;
}

/** The frame of one report: its figures, its method and its export. */
export function ReportScreen({ report, method, children }: ReportScreenProps) {
  const query = useInsights();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[220, 140]} />}>
        {(insights) => (
          <>
            {children(insights)}
            <SectionHeader title="How it's counted" />
            <Card>
              {method.map((paragraph) => (
                <AppText key={paragraph} variant="caption" tone="muted">
                  {paragraph}
                </AppText>
              ))}
            </Card>
            <ExportButton csvExport={{ url: '/insights/export', query: { report }, fileName: report }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
