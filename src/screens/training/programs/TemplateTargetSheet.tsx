import { useState } from 'react';

import type { ProgramTemplateSummary } from '../../../api/generated';
import {
  Avatar,
  Button,
  ListRow,
  SearchField,
  SectionHeader,
  SegmentedControl,
  Sheet,
} from '../../../components';
import { useRosterSearch } from '../../../hooks/coaching/useRoster';
import { useGroupSessions } from '../../../hooks/groupSessions/useGroupSessions';
import type { TemplateTarget } from '../../../hooks/training/useProgramTemplates';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatShortDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { ApplyTemplateForm, describeTemplate, MemberTemplateForm } from './ApplyTemplateForm';

import { PagedRows } from './PagedRows';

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
  const [search, setSearch] = useState('');
  const query = useRosterSearch(search);
  return (
    <>
      <SearchField label="Search members" value={search} onChangeText={setSearch} />
      <PagedRows
        query={query}
        emptyText="No member matches."
        renderItem={({ id, displayName, status, coach }) =>
          status === 'lapsed' ? null : (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={coach ? `With ${coach.displayName}` : 'No coach yet'}
              onPress={() => onPick({ kind: 'member', id, name: displayName })}
            />
          )
        }
      />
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
