import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { CatalogExerciseInput, VersionedExercise } from '../../../api/generated';
import { zCatalogExerciseInput } from '../../../api/generated/zod.gen';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  ExerciseFigure,
  FieldMessage,
  FormChipsField,
  FormSwitchRow,
  FormTextField,
  QueryFallback,
  RowGroup,
  Screen,
  SectionHeader,
  showToast,
  SkeletonCards,
  useDiscardGuard,
} from '../../../components';
import {
  fetchExercise,
  useExerciseCatalog,
  useSaveExercise,
} from '../../../hooks/training/useExerciseCatalog';
import { rebaseForm } from '../../../hooks/useEditConflict';
import { useVersionedSave } from '../../../hooks/useVersionedSave';
import { UploadField } from '../../media/shared/UploadField';
import { VideoPlayer } from '../../media/shared/VideoPlayer';
import { EQUIPMENT_OPTIONS } from '../shared/contentLabels';
import { JOINT_OPTIONS, LOAD_TYPE_LABELS, PATTERN_LABELS, toOptions } from '../shared/exerciseLabels';
import { catalogFormSchema, describeCatalogFields, MEASURE_LABELS, toCatalogFormValues } from './catalogForm';
import { LinkedExercisesField } from './LinkedExercisesField';

const STYLE_OPTIONS = toOptions({ strength: 'Strength', pilates: 'Pilates' });
const MEASURE_OPTIONS = toOptions(MEASURE_LABELS);
const LINKED_FIELDS = [
  {
    name: 'easierIds',
    title: 'Easier options',
    emptyText: 'These are offered first when a member needs a swap.',
  },
  { name: 'harderIds', title: 'Harder options', emptyText: 'These are never offered as a swap.' },
] as const;

export function ExerciseEditorScreen({ route }: StaticScreenProps<{ exerciseId?: string } | undefined>) {
  const navigation = useNavigation();
  const exerciseId = route.params?.exerciseId;
  const query = useExerciseCatalog();
  const exercise = query.data?.find(({ id }) => id === exerciseId);
  useLayoutEffect(
    () => navigation.setOptions({ title: exerciseId ? 'Edit exercise' : 'New exercise' }),
    [navigation, exerciseId],
  );

  if (query.data && (exercise || !exerciseId))
    return <ExerciseForm exercise={exercise} catalog={query.data} />;
  return (
    <Screen>
      {query.data && !query.isFetching ? (
        <EmptyState
          icon="barbell"
          title="We couldn't find that exercise"
          message="Go back and choose one from the catalog."
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards heights={[196, 58, 112, 80]} />} />
      )}
    </Screen>
  );
}

function ExerciseForm({
  exercise,
  catalog,
}: {
  exercise: VersionedExercise | undefined;
  catalog: VersionedExercise[];
}) {
  const navigation = useNavigation();
  const [exerciseId] = useState(() => exercise?.id ?? randomUUID());
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    resolver: zodResolver(catalogFormSchema),
    defaultValues: toCatalogFormValues(exercise),
  });
  const { control, formState, handleSubmit, setValue } = form;
  const clipId = useWatch({ control, name: 'clipId' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty || isUploading);
  const exerciseMutation = useSaveExercise();
  const save = useVersionedSave({
    record: exercise,
    sendSave: (input: CatalogExerciseInput, base) =>
      exerciseMutation.mutateAsync({ path: { exerciseId }, body: { ...input, version: base?.version } }),
    immutableFields: ['measure'],
    fetchLatest: () => fetchExercise(exerciseId),
    describeFields: (record) => describeCatalogFields(record, catalog),
    onRebase(latest) {
      rebaseForm(form, toCatalogFormValues(latest));
      // After a create whose response was lost, the stored `measure` is final.
      setValue('measure', latest.measure);
    },
  });

  function saveExercise(fields: CatalogExerciseInput) {
    save.mutate(fields, {
      onSuccess: () => {
        showToast(exercise ? 'Changes saved' : 'Added to the catalog');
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
          <FieldMessage error={formState.errors.pattern && 'Choose its movement, under Tags.'} />
          <Button
            label={isUploading ? 'Waiting for the upload' : exercise ? 'Save changes' : 'Add to the catalog'}
            disabled={isUploading}
            isLoading={save.isPending}
            onPress={handleSubmit(saveExercise)}
          />
        </>
      }
    >
      {exercise?.pattern === null && (
        <Banner
          icon="pricetag"
          message="This came from an earlier workout. Tag it, so that it can be checked against each member's body and equipment."
        />
      )}
      {clipId ? (
        <VideoPlayer media={clipId} />
      ) : (
        <ExerciseFigure demonstration={exercise?.demonstration ?? null} isAnimated style={styles.figure} />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxLength={zCatalogExerciseInput.shape.name.maxLength ?? undefined}
        hint={exercise && "Renaming keeps every member's history."}
      />
      <FormTextField
        control={control}
        name="cues"
        label="Cues (optional)"
        hint="One on each line."
        multiline
      />
      <UploadField
        kind="content_video"
        label="Clip"
        value={clipId}
        onChange={({ id }) => setValue('clipId', id, { shouldDirty: true })}
        onUploadingChange={setIsUploading}
      />
      {clipId && (
        <Button
          label="Remove clip"
          variant="text"
          tone="muted"
          onPress={() => setValue('clipId', null, { shouldDirty: true })}
        />
      )}

      <SectionHeader title="Tags" />
      {exercise?.demonstration && (
        <AppText variant="caption" tone="muted">
          Built-in exercises were tagged by an AI model, not a clinician. Change any tag that you disagree
          with.
        </AppText>
      )}
      <FormChipsField control={control} name="style" label="Style" options={STYLE_OPTIONS} />
      <FormChipsField control={control} name="pattern" label="Movement" options={toOptions(PATTERN_LABELS)} />
      {!save.base && (
        <FormChipsField control={control} name="measure" label="Counted in" options={MEASURE_OPTIONS} />
      )}
      <FormChipsField
        control={control}
        name="loadType"
        label="Members log"
        options={toOptions(LOAD_TYPE_LABELS)}
      />
      <FormChipsField
        control={control}
        name="equipment"
        label="Equipment it needs"
        options={EQUIPMENT_OPTIONS}
        isMultiple
      />
      <FormChipsField
        control={control}
        name="joints"
        label="Joints it loads"
        options={JOINT_OPTIONS}
        isMultiple
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="suitsPregnancy"
          title="Suits pregnancy"
          subtitle="If not, it is replaced for pregnant members"
        />
        <FormSwitchRow
          control={control}
          name="isPerSide"
          title="Each side"
          subtitle="One set is left, then right"
        />
      </RowGroup>

      {LINKED_FIELDS.map(({ name, ...texts }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <LinkedExercisesField
              {...texts}
              catalog={catalog.filter(({ id }) => id !== exerciseId)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {exercise && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="isArchived"
            title="Archived"
            subtitle="No longer offered. Workouts that have it keep it."
          />
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ figure: { height: 196 } });
