import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';

import type { ProgramTemplateSummary } from '../../../api/generated';
import { AppText, DateField, QueryView, SkeletonCards } from '../../../components';
import { useMemberOverview } from '../../../hooks/coaching/useRoster';
import { useTemplatePreview, type TemplateTarget } from '../../../hooks/training/useProgramTemplates';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { HealthNotice } from './HealthNotice';
import { TemplateConfirmation } from './TemplateConfirmation';

export function describeTemplate({ weekCount, workoutCount }: ProgramTemplateSummary): string {
  return `${formatCount(weekCount, 'week')} · ${formatCount(workoutCount, 'workout')}`;
}

interface ApplyTemplateFormProps {
  template: ProgramTemplateSummary;
  target: TemplateTarget;
  /** The default for day 1: the member's local date, or the phone's for a cohort. */
  today: string;
  onApplied: () => void;
}

export function ApplyTemplateForm({ template, target, today, onApplied }: ApplyTemplateFormProps) {
  const [startDate, setStartDate] = useState(today);
  const start = { templateId: template.id, startDate };
  const preview = useTemplatePreview(target, start);
  const lastDayIndex = template.weekCount * daysInWeek - 1;
  const dateRange = formatDateRange(
    startDate < today ? today : startDate,
    addDaysToDate(startDate, lastDayIndex),
  );

  return (
    <>
      <DateField
        label="Day 1"
        value={startDate}
        onChange={setStartDate}
        minimumDate={addDaysToDate(today, -lastDayIndex)}
      />
      <AppText variant="caption" tone="muted">
        {`${template.title} fills ${dateRange}. Past days, pauses and finished sessions stay as they are.`}
      </AppText>
      <QueryView query={preview} skeleton={<SkeletonCards heights={[52]} />}>
        {(previews) => (
          <TemplateConfirmation
            key={startDate}
            target={target}
            start={start}
            previews={previews}
            onApplied={onApplied}
          />
        )}
      </QueryView>
    </>
  );
}

export function MemberTemplateForm(formProps: Omit<ApplyTemplateFormProps, 'today'>) {
  return (
    <QueryView
      query={useMemberOverview(formProps.target.id)}
      skeleton={<SkeletonCards heights={[58, 110]} />}
    >
      {({ intake, today }) => (
        <>
          <HealthNotice intake={intake} />
          <ApplyTemplateForm {...formProps} today={today} />
        </>
      )}
    </QueryView>
  );
}
