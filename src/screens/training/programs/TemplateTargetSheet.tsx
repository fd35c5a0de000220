import { useState } from 'react';

import type { ProgramTemplateSummary } from '../../../api/generated';
import {
  AppText,
  Avatar,
  Button,
  ListRow,
  QueryView,
  RowGroup,
  SearchField,
  SectionHeader,
  SegmentedControl,
  Sheet,
} from '../../../components';
import { useRoster } from '../../../hooks/coaching/useRoster';
import { useGroupSessions } from '../../../hooks/groupSessions/useGroupSessions';
import type { TemplateTarget } from '../../../hooks/training/useProgramTemplates';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatShortDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { ApplyTemplateForm, describeTemplate, MemberTemplateForm } from './ApplyTemplateForm';

import { PagedRows } from './PagedRows';

const MAX_VISIBLE_MEMBER_COUNT = 8;
const KIND_OPTIONS = [
  { value: 'member', label: 'A member' },
  { value: 'cohort', label: 'A cohort' },
] as const;

type PickTarget = { onPick: (target: TemplateTarget) => void };

/** Chooses the member or cohort that receives `template`. */
export function TemplateTargetSheet({
  template,
  onClose,
}: {
  template: ProgramTemplateSummary | null;
  onClose: () => void;
}) {
  return (
    <Sheet
      isVisible={template !== null}
      onClose={onClose}
      title={`Apply ${template?.title ?? ''}`}
      subtitle={template ? describeTemplate(template) : undefined}
    >
      {template && <TargetSteps template={template} onApplied={onClose} />}
    </Sheet>
  );
}

function TargetSteps({ template, onApplied }: { template: ProgramTemplateSummary; onApplied: () => void }) {
  const today = useLocalToday();
  const [kind, setKind] = useState<TemplateTarget['kind']>('member');
  const [target, setTarget] = useState<TemplateTarget | null>(null);

  if (target) {
    return (
      <>
        <ListRow
          icon={kind === 'member' ? 'person' : 'people'}
          title={target.name}
          control={<Button label="Change" variant="text" onPress={() => setTarget(null)} />}
        />
        {kind === 'member' ? (
          <MemberTemplateForm template={template} target={target} onApplied={onApplied} />
        ) : (
          <ApplyTemplateForm template={template} target={target} today={today} onApplied={onApplied} />
        )}
      </>
    );
  }
  return (
    <>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {kind === 'member' ? (
        <MemberChoices onPick={setTarget} />
      ) : (
        <>
          <CohortChoices period="upcoming" title="Starting soon" onPick={setTarget} />
          <CohortChoices period="past" title="Started" onPick={setTarget} />
        </>
      )}
    </>
  );
}

function MemberChoices({ onPick }: PickTarget) {
  const roster = useRoster();
  const [search, setSearch] = useState('');
  const matches = (roster.data ?? [])
    .filter(
      ({ displayName, status }) =>
        (status === 'active' || status === 'onboarding') &&
        displayName.toLowerCase().includes(search.trim().toLowerCase()),
    )
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  const hiddenCount = matches.length - MAX_VISIBLE_MEMBER_COUNT;
  return (
    <>
      <SearchField label="Search members" value={search} onChangeText={setSearch} />
      <QueryView query={roster}>
        {() => (
          <>
            <RowGroup variant="plain">
              {matches.slice(0, MAX_VISIBLE_MEMBER_COUNT).map(({ id, displayName, coach }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={coach ? `With ${coach.displayName}` : 'No coach yet'}
                  onPress={() => onPick({ kind: 'member', id, name: displayName })}
                />
              ))}
            </RowGroup>
            {(matches.length === 0 || hiddenCount > 0) && (
              <AppText variant="caption" tone="muted" align="center">
                {matches.length === 0 ? 'No member matches.' : `Search to find ${hiddenCount} more.`}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

function CohortChoices({
  period,
  title,
  onPick,
}: PickTarget & { period: 'upcoming' | 'past'; title: string }) {
  const sessions = useGroupSessions({ period, kind: 'onboarding' });
  return (
    <>
      <SectionHeader title={title} />
      <PagedRows
        query={sessions}
        emptyText="No cohorts."
        renderItem={({ cohort, host, startsAt }) => {
          if (!cohort) return null;
          const name = `${host ? `${getFirstName(host.displayName)}'s` : 'The'} ${formatShortDate(startsAt)} cohort`;
          return (
            <ListRow
              key={cohort.id}
              icon="people"
              iconTone="amber"
              title={name}
              subtitle={
                cohort.members.map(({ displayName }) => getFirstName(displayName)).join(', ') ||
                'No members yet'
              }
              onPress={
                cohort.seatedCount > 0 ? () => onPick({ kind: 'cohort', id: cohort.id, name }) : undefined
              }
            />
          );
        }}
      />
    </>
  );
}
