import { useFormState, useWatch } from 'react-hook-form';

import type { MemberOverview, TargetSuggestion } from '../../../api/generated';
import { Card, CardHeader, ErrorBanner } from '../../../components';
import { useTargetSuggestion } from '../../../hooks/nutrition/useMacroTargets';
import { formatShortDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { formatNumber } from '../../../utils/numbers';
import { describeGoalFactor, TargetCautions } from './TargetCautions';
import { TargetFields } from './TargetFields';
import { type TargetField, type TargetForm, toTargetTexts } from './targetForm';

function describeSuggestion({ bmrKcal, activityLevel, goalFactor }: TargetSuggestion): string {
  return `BMR ${formatNumber(bmrKcal)} × ${activityLevel}, ${describeGoalFactor(goalFactor)}`;
}

function describeSavedTarget({ id, displayName, target }: MemberOverview, isEdited: boolean): string {
  if (!target) return 'Start from a suggestion, or type your own.';
  if (isEdited) return `Not saved yet. She has ${formatNumber(target.kcal)} kcal now.`;
  const since = formatShortDate(target.effectiveFrom);
  if (target.isRaisedForPregnancy) return `Raised to maintenance on ${since}`;
  return target.setBy === id
    ? `${getFirstName(displayName)} set these herself on ${since}`
    : `Since ${since}`;
}

/** The coach's editor. The screen that owns `form` saves it. */
export function TargetsCard({ member, form }: { member: MemberOverview; form: TargetForm }) {
  const { data, error, isFetching, refetch } = useTargetSuggestion(member.id);
  const { isDirty } = useFormState({ control: form.control });
  const kcalText = useWatch({ control: form.control, name: 'kcal' });
  const appliedSuggestion = data && kcalText === formatNumber(data.target.kcal) ? data : undefined;

  async function applySuggestion() {
    const result = await refetch();
    if (!result.isSuccess) return;
    for (const [field, text] of Object.entries(toTargetTexts(result.data.target))) {
      form.setValue(field as TargetField, text, { shouldDirty: true });
    }
    form.clearErrors();
  }

  return (
    <Card>
      <CardHeader
        title="Daily targets"
        subtitle={
          appliedSuggestion ? describeSuggestion(appliedSuggestion) : describeSavedTarget(member, isDirty)
        }
        action={{ label: 'Suggest', icon: 'sparkles', isLoading: isFetching, onPress: applySuggestion }}
      />
      <TargetFields form={form} />
      <TargetCautions cautions={appliedSuggestion?.cautions ?? []} />
      <ErrorBanner error={error} />
    </Card>
  );
}
