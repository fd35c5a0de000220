import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { MemberCatalog } from '../../../api/generated';
import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  QueryFallback,
  Screen,
  showToast,
  SkeletonCards,
  useDiscardGuard,
} from '../../../components';
import {
  fetchMemberCatalog,
  useMemberCatalog,
  useSaveTrainingProfile,
} from '../../../hooks/training/useMemberExercises';
import { useAccount } from '../../../hooks/useAccount';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { mergeSets } from '../../../utils/mergeSets';
import { describeJoints } from '../shared/exerciseLabels';
import { EMPTY_TRAINING_SETUP, TrainingSetupFields, type TrainingSetup } from './TrainingSetupFields';
import { describeProfileFields } from './trainingSetupText';

export function TrainingSetupScreen() {
  const query = useMemberCatalog(useAccount().id);
  if (query.data) return <TrainingSetupForm catalog={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[48, 140, 140]} />} />
    </Screen>
  );
}

/** Merges item by item, so that an edit on one device keeps the other's additions. */
function mergeSetups(base: TrainingSetup, edited: TrainingSetup, latest: TrainingSetup): TrainingSetup {
  const mergeField = <Name extends keyof TrainingSetup>(name: Name) =>
    mergeSets<TrainingSetup[Name][number]>({ base: base[name], edited: edited[name], latest: latest[name] });
  return {
    equipment: mergeField('equipment'),
    dumbbellsKg: mergeField('dumbbellsKg'),
    kettlebellsKg: mergeField('kettlebellsKg'),
    soreAreas: mergeField('soreAreas'),
  };
}

function TrainingSetupForm({ catalog: { profile, mentionedAreas } }: { catalog: MemberCatalog }) {
  const navigation = useNavigation();
  const { id: memberId, units } = useAccount();
  const [setup, setSetup] = useState<TrainingSetup>(profile ?? EMPTY_TRAINING_SETUP);
  const profileMutation = useSaveTrainingProfile();
  const save = useVersionedSave({
    record: profile,
    sendSave: (input: TrainingSetup, base) =>
      profileMutation.mutateAsync({ path: { memberId }, body: { ...input, version: base?.version } }),
    fetchLatest: async () => (await fetchMemberCatalog(memberId)).profile,
    describeFields: (record) => (record ? describeProfileFields(record, units) : {}),
    onRebase: (latest) =>
      setSetup(mergeSetups(save.base ?? EMPTY_TRAINING_SETUP, setup, latest ?? EMPTY_TRAINING_SETUP)),
  });
  const isDirty = !isEqual(setup, save.base ?? EMPTY_TRAINING_SETUP);
  const { allowLeaving } = useDiscardGuard(isDirty);

  function saveSetup() {
    save.mutate(setup, {
      onSuccess: () => {
        showToast('Saved');
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} changes={save.changes} />
          <Button label="Save changes" isLoading={save.isPending} onPress={saveSetup} />
        </>
      }
    >
      <AppText tone="muted">
        Your coach fits your workouts to this, and we suggest only the weights that you list.
      </AppText>
      <TrainingSetupFields units={units} value={setup} onChange={setSetup} />
      {mentionedAreas.length > 0 && (
        <Banner
          tone="blue"
          icon="bandage"
          message={`We also go by your injury note: ${describeJoints(mentionedAreas).toLowerCase()}.`}
          action={{ label: 'Edit note', onPress: () => navigation.navigate('EditIntake') }}
        />
      )}
    </Screen>
  );
}
