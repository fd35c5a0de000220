import { useState } from 'react';

import type { OwnExpenditure } from '../../../api/generated';
import { AppText, ListRow, QueryView, RowGroup, Sheet, Stack } from '../../../components';
import { useOwnExpenditure } from '../../../hooks/training/useResults';
import { useAccount, useIsWeightHidden } from '../../../hooks/useAccount';
import { LIMITS } from '../../../utils/limits';
import { formatCount, formatNumber, roundNumber } from '../../../utils/numbers';
import { formatWeightChange } from '../../../utils/units';

/** Rounded to 10, since the estimate is no more precise. */
const formatExpenditure = (kcal: number) => `${formatNumber(roundNumber(kcal / 10) * 10)} kcal a day`;

export function ExpenditureRow() {
  const query = useOwnExpenditure();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const estimate = query.data?.estimate;
  return (
    <>
      <ListRow
        icon="flame"
        iconTone="amber"
        title={estimate ? `You burn about ${formatExpenditure(estimate.expenditureKcal)}` : 'What you burn'}
        subtitle={estimate ? `From ${estimate.dayCount} days of your logs` : 'Worked out from your own logs'}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title="What you burn">
        <QueryView query={query}>{(expenditure) => <ExpenditureDetails {...expenditure} />}</QueryView>
      </Sheet>
    </>
  );
}

function MissingLogs({ missing }: Pick<OwnExpenditure, 'missing'>) {
  if (!missing) {
    return (
      <AppText tone="muted">
        {"Your logs don't add up to a likely figure yet. Some food or a weigh-in may be off."}
      </AppText>
    );
  }
  const { confirmedDayCount, weighInCount, spanDays } = missing;
  return (
    <Stack gap={0}>
      <AppText tone="muted">To work it out, we need:</AppText>
      <RowGroup variant="plain">
        {confirmedDayCount > 0 && (
          <ListRow
            icon="restaurant"
            title={formatCount(confirmedDayCount, 'more fully logged day')}
            subtitle="You confirm them in your check-in"
          />
        )}
        {weighInCount > 0 && (
          <ListRow icon="scale" iconTone="amber" title={formatCount(weighInCount, 'more weigh-in')} />
        )}
        {spanDays > 0 && (
          <ListRow
            icon="calendar"
            iconTone="blue"
            title={`Weigh-ins at least ${LIMITS.MIN_FIT_SPAN_DAYS} days apart`}
          />
        )}
      </RowGroup>
    </Stack>
  );
}

function ExpenditureDetails({ estimate, missing }: OwnExpenditure) {
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  if (!estimate) return <MissingLogs missing={missing} />;
  const { expenditureKcal, meanIntakeKcal, confirmedDayCount, dayCount, weeklyRateKg } = estimate;
  return (
    <Stack>
      <AppText variant="display">About {formatExpenditure(expenditureKcal)}</AppText>
      <RowGroup variant="plain">
        <ListRow
          icon="restaurant"
          title={isWeightHidden ? 'What you ate' : `You ate ${formatNumber(meanIntakeKcal)} kcal a day`}
          subtitle={`Over ${formatCount(confirmedDayCount, 'fully logged day')}`}
        />
        <ListRow
          icon="scale"
          iconTone="amber"
          title={
            isWeightHidden
              ? 'Your weigh-ins'
              : `Your weight moved ${formatWeightChange(weeklyRateKg, units)} a week`
          }
          subtitle={`Over ${dayCount} days${estimate.excludesPeriodWater ? ', leaving out period water' : ''}`}
        />
      </RowGroup>
      <AppText variant="caption" tone="muted">
        This comes from your own logs, not a formula. It can be 100 to 200 kcal out, and food that you did not
        log makes it read low.
      </AppText>
    </Stack>
  );
}
