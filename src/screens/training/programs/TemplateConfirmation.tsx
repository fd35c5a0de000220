import { useState } from 'react';

import type { TemplatePreview } from '../../../api/generated';
import { AppText, Button, ErrorBanner, SegmentedControl, SheetFooter, showToast } from '../../../components';
import {
  useApplyTemplate,
  type TemplateStart,
  type TemplateTarget,
} from '../../../hooks/training/useProgramTemplates';
import { formatDateRange } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { formatCount } from '../../../utils/numbers';
import { EditedDaysCard } from './EditedDaysCard';

const INTENT_OPTIONS = [
  { value: 'correction', label: 'Correct Day 1' },
  { value: 'repeat', label: 'Another round' },
] as const;

interface TemplateConfirmationProps {
  target: TemplateTarget;
  start: TemplateStart;
  previews: TemplatePreview[];
  onApplied: () => void;
}

/** Groups the members whose description is the same: `7 planned days for Ana, Maya`. */
function describeByMember(
  previews: TemplatePreview[],
  describe: (preview: TemplatePreview) => string | null,
) {
  const texts = [...new Set(previews.flatMap((preview) => describe(preview) ?? []))];
  return texts
    .map((text) => {
      const names = previews
        .filter((preview) => describe(preview) === text)
        .map(({ member }) => getFirstName(member.displayName));
      return `${text} for ${names.join(', ')}`;
    })
    .join('; ');
}

/** Shows what applying would replace, and applies the template with the staff member's choices. */
export function TemplateConfirmation({ target, start, previews, onApplied }: TemplateConfirmationProps) {
  const [intent, setIntent] = useState<'correction' | 'repeat'>('correction');
  const [isOverwrittenByMemberId, setIsOverwrittenByMemberId] = useState<Record<string, boolean>>({});
  const apply = useApplyTemplate(target);
  const isRepeat = intent === 'repeat';
  const replacedText = describeByMember(previews, ({ replacedDayCount }) =>
    replacedDayCount > 0 ? formatCount(replacedDayCount, 'planned day') : null,
  );
  const earlierText = describeByMember(
    previews,
    ({ earlierRange }) => earlierRange && formatDateRange(earlierRange.from, earlierRange.to),
  );
  const memberEdits = previews
    .map(({ member, editedDays }) => ({
      member,
      days: editedDays.filter(({ templateTitles }) => templateTitles || !isRepeat),
    }))
    .filter(({ days }) => days.length > 0);

  function applyTemplate() {
    const overwrittenDays = memberEdits
      .filter(({ member }) => isOverwrittenByMemberId[member.id])
      .flatMap(({ member, days }) =>
        days.map(({ date, version }) => ({ memberId: member.id, date, version })),
      );
    apply.mutate(
      { ...start, isRepeat, overwrittenDays },
      {
        onSuccess: ({ data: { memberCount, keptDayCount } }) => {
          const recipients = target.kind === 'member' ? target.name : formatCount(memberCount, 'member');
          const keptText = keptDayCount > 0 ? `, keeping ${formatCount(keptDayCount, 'edited day')}` : '';
          onApplied();
          showToast(`Applied to ${recipients}${keptText}`);
        },
      },
    );
  }

  return (
    <>
      {replacedText ? <AppText variant="caption">{`Replaces ${replacedText}.`}</AppText> : null}
      {earlierText ? (
        <>
          <AppText variant="label">Already planned from another Day 1</AppText>
          <SegmentedControl options={INTENT_OPTIONS} value={intent} onChange={setIntent} />
          <AppText variant="caption" tone={isRepeat ? 'muted' : 'amber'}>
            {`${isRepeat ? 'Keeps' : 'Clears'} ${earlierText}.`}
          </AppText>
        </>
      ) : null}
      {memberEdits.map(({ member, days }) => (
        <EditedDaysCard
          key={member.id}
          firstName={getFirstName(member.displayName)}
          days={days}
          isKept={!isOverwrittenByMemberId[member.id]}
          onChange={(isKept) =>
            setIsOverwrittenByMemberId({ ...isOverwrittenByMemberId, [member.id]: !isKept })
          }
        />
      ))}
      {previews.length > 0 ? (
        <SheetFooter>
          <ErrorBanner error={apply.error} />
          <Button label="Apply and notify" isLoading={apply.isPending} onPress={applyTemplate} />
        </SheetFooter>
      ) : (
        <AppText variant="caption" tone="amber">
          Nobody in this cohort has a subscription at the moment.
        </AppText>
      )}
    </>
  );
}
