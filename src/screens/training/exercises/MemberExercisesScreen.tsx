import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Fragment, useLayoutEffect, useState } from 'react';

import type { MemberCatalog, MemberOverview } from '../../../api/generated';
import {
  Banner,
  Button,
  ListRow,
  QueryFallback,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonCards,
} from '../../../components';
import { useMemberOverview } from '../../../hooks/coaching/useRoster';
import { useMemberCatalog } from '../../../hooks/training/useMemberExercises';
import { useAccount } from '../../../hooks/useAccount';
import { getFirstName } from '../../../utils/names';
import { HealthNotice } from '../programs/HealthNotice';
import { describeJoints } from '../shared/exerciseLabels';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';
import { AdjustmentSheet, type AdjustmentSelection } from './AdjustmentSheet';
import { describePerformed, groupExercises } from './memberCatalogSections';
import { PainReportCard } from './PainReportCard';
import { describeProfileFields } from './trainingSetupText';

const SECTIONS = [
  { key: 'conflicting', title: 'Worth a look', tone: 'amber' },
  { key: 'replaced', title: 'Replaced for pregnancy', tone: 'muted' },
  { key: 'adjusted', title: 'Adjusted for her', tone: 'muted' },
] as const;

export function MemberExercisesScreen({ route: { params } }: StaticScreenProps<{ memberId: string }>) {
  const overview = useMemberOverview(params.memberId);
  const catalog = useMemberCatalog(params.memberId);
  if (overview.data && catalog.data)
    return <MemberExercises member={overview.data} catalog={catalog.data} onRefresh={catalog.refetch} />;
  return (
    <Screen>
      <QueryFallback
        query={overview.data ? catalog : overview}
        skeleton={<SkeletonCards heights={[48, 216, 144]} />}
      />
    </Screen>
  );
}

interface MemberExercisesProps {
  member: MemberOverview;
  catalog: MemberCatalog;
  onRefresh: () => unknown;
}

function MemberExercises({ member, catalog, onRefresh }: MemberExercisesProps) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const [selection, setSelection] = useState<AdjustmentSelection>(null);
  const firstName = getFirstName(member.displayName);
  const groups = groupExercises(catalog);
  const painfulExercises = catalog.exercises
    .map((exercise) => ({
      exercise,
      reports: catalog.painReports.filter(({ exerciseId }) => exerciseId === exercise.id),
    }))
    .filter(({ reports }) => reports.length > 0);
  useLayoutEffect(
    () => navigation.setOptions({ title: `${firstName}'s exercises` }),
    [navigation, firstName],
  );

  return (
    <Screen
      onRefresh={onRefresh}
      footer={
        <Button
          label="Adjust an exercise"
          icon="options-outline"
          variant="secondary"
          onPress={() => setSelection({ exerciseId: null })}
        />
      }
    >
      <HealthNotice intake={member.intake} />
      {painfulExercises.length > 0 && <SectionHeader title="She says this hurts" />}
      {painfulExercises.map(({ exercise, reports }) => (
        <PainReportCard
          key={exercise.id}
          memberId={member.id}
          today={member.today}
          exercise={exercise}
          reports={reports}
          onAdjust={() => setSelection({ exerciseId: exercise.id })}
        />
      ))}
      {painfulExercises.length === 0 && groups.conflicting.length === 0 && (
        <Banner
          tone="primary"
          icon="checkmark-circle"
          message="Nothing in her upcoming workouts needs a look."
        />
      )}
      {SECTIONS.filter(({ key }) => groups[key].length > 0).map(({ key, title, tone }) => (
        <Fragment key={key}>
          <SectionHeader title={title} />
          <RowGroup>
            {groups[key].map((exercise) => (
              <ListRow
                key={exercise.id}
                title={exercise.name}
                subtitle={describePerformed(exercise, catalog, units)}
                subtitleTone={tone}
                leading={<ExerciseThumbnail demonstration={exercise.demonstration} />}
                onPress={() => setSelection({ exerciseId: exercise.id })}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionHeader title="Her setup" />
      <SetupRows catalog={catalog} />
      <AdjustmentSheet memberId={member.id} catalog={catalog} selection={selection} onSelect={setSelection} />
    </Screen>
  );
}

function SetupRows({ catalog: { profile, mentionedAreas } }: { catalog: MemberCatalog }) {
  const { units } = useAccount();
  const fields = {
    ...(profile
      ? describeProfileFields(profile, units)
      : { Equipment: 'Not listed yet. She can add it in Settings.' }),
    'Named in her injury note': describeJoints(mentionedAreas),
  };
  return (
    <RowGroup>
      {Object.entries(fields).flatMap(([title, text]) =>
        text ? <ListRow key={title} title={title} subtitle={text} /> : [],
      )}
    </RowGroup>
  );
}
