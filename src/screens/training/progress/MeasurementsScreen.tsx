import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { MeasurementSite } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  Chip,
  EmptyState,
  ListRow,
  ListScreen,
  Row,
  SegmentedControl,
  Stack,
  TrendChart,
} from '../../../components';
import { useMeasurements } from '../../../hooks/training/useResults';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { formatDateWithYear } from '../../../utils/dates';
import {
  formatLengthChange,
  SITE_NAMES,
  SITES,
  summarizeSite,
  type SiteSummary,
} from '../../../utils/measurements';
import { convertFromMetric, formatQuantity } from '../../../utils/units';
import { MeasurementSheet, type EditedMeasurement } from './MeasurementSheet';

const SITE_OPTIONS = SITES.map((value) => ({ value, label: SITE_NAMES[value] }));

const SITE_INSTRUCTIONS: Record<MeasurementSite, string> = {
  waist: 'Midway between your lowest rib and your hip bone, after breathing out.',
  hips: 'Around the widest part, feet together.',
  chest: 'Around the fullest part, with the tape level.',
  thigh: 'Around the widest part, on the same leg each time.',
  arm: 'Midway between shoulder and elbow, with your arm relaxed.',
};

export function MeasurementsScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { units } = useAccount();
  const canEdit = useIsEnrolledMember();
  const { query, measurements } = useMeasurements(route.params.memberId);
  const [site, setSite] = useState<MeasurementSite>('waist');
  const [sheet, setSheet] = useState<{ isVisible: boolean; edited?: EditedMeasurement }>({
    isVisible: false,
  });
  const summary = summarizeSite(measurements, site);

  return (
    <>
      <ListScreen
        query={query}
        items={query.data || measurements.length > 0 ? [...summary.entries].reverse() : undefined}
        variant="rows"
        scrollKey={site}
        keyExtractor={({ date }) => `${site}:${date}`}
        header={<SegmentedControl options={SITE_OPTIONS} value={site} onChange={setSite} />}
        listHeader={summary.keptEntries.length > 0 ? <SiteChartCard {...summary} /> : undefined}
        renderItem={({ date, valueCm, isUnusual }) => (
          <ListRow
            title={formatQuantity('circumference', valueCm, units)}
            subtitle={`${formatDateWithYear(date)}${isUnusual ? ' · left out as unusual' : ''}`}
            subtitleTone={isUnusual ? 'amber' : undefined}
            onPress={
              canEdit ? () => setSheet({ isVisible: true, edited: { site, date, valueCm } }) : undefined
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="body"
            tone="violet"
            title={`No ${site} measurement yet`}
            message={
              canEdit
                ? `${SITE_INSTRUCTIONS[site]} Every few weeks is plenty.`
                : 'Each one that is logged will be listed here.'
            }
          />
        }
        footer={canEdit && <Button label="Add measurements" onPress={() => setSheet({ isVisible: true })} />}
      />
      {canEdit && (
        <MeasurementSheet
          {...sheet}
          measurements={measurements}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

function SiteChartCard({ site, keptEntries, changeCm }: SiteSummary) {
  const { units } = useAccount();
  const canEdit = useIsEnrolledMember();
  const [first] = keptEntries;
  const latest = keptEntries.at(-1);
  if (!first || !latest) return null;
  const changeText =
    changeCm === null
      ? null
      : `${formatLengthChange(changeCm, units)} since ${formatDateWithYear(first.date)}`;
  return (
    <Card>
      <Stack gap={2}>
        <Row wrap>
          <AppText variant="display">{formatQuantity('circumference', latest.valueCm, units)}</AppText>
          {changeText && <Chip label={changeText} tone="violet" />}
        </Row>
        {canEdit && (
          <AppText variant="caption" tone="muted">
            {SITE_INSTRUCTIONS[site]}
          </AppText>
        )}
      </Stack>
      {changeText && (
        <TrendChart
          height={150}
          tone="violet"
          points={keptEntries.map(({ date, valueCm }) => ({
            date,
            value: convertFromMetric('circumference', valueCm, units),
          }))}
          summary={`${SITE_NAMES[site]}: ${changeText}`}
        />
      )}
    </Card>
  );
}
