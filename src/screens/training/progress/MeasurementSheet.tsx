import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Measurement } from '../../../api/generated';
import {
  Banner,
  Button,
  DateField,
  FormNumberField,
  Row,
  Sheet,
  SheetFooter,
  showToast,
  Stack,
} from '../../../components';
import { saveMeasurement } from '../../../hooks/training/useResults';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { formatDateWithYear } from '../../../utils/dates';
import { SITE_NAMES, SITES } from '../../../utils/measurements';
import { formatNumberInput } from '../../../utils/numbers';
import { convertFromMetric, getUnitLabel } from '../../../utils/units';
import { createMeasurementsSchema, describeUnusualValues, type TypedMeasurement } from './measurementForm';

export type EditedMeasurement = TypedMeasurement & { date: string };

interface FormProps {
  /** The entry to edit. Without it, the form adds any of the sites for a chosen date. */
  edited?: EditedMeasurement;
  measurements: Measurement[];
  onClose: () => void;
}

export function MeasurementSheet({ isVisible, ...formProps }: FormProps & { isVisible: boolean }) {
  const { edited, onClose } = formProps;
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={edited ? 'Edit measurement' : 'Add measurements'}
      subtitle={edited ? formatDateWithYear(edited.date) : 'Fill in the ones that you like.'}
      hasUnsavedChanges={isDirty}
    >
      <MeasurementForm {...formProps} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

function MeasurementForm({
  edited,
  measurements,
  onClose,
  onDirtyChange,
}: FormProps & { onDirtyChange: (isDirty: boolean) => void }) {
  const { units } = useAccount();
  const today = useLocalToday();
  const [date, setDate] = useState(edited?.date ?? today);
  const [question, setQuestion] = useState('');
  const editedText = formatNumberInput(edited && convertFromMetric('circumference', edited.valueCm, units));
  const { control, handleSubmit, formState, setError, subscribe } = useForm({
    resolver: zodResolver(createMeasurementsSchema(units)),
    defaultValues: Object.fromEntries(SITES.map((site) => [site, site === edited?.site ? editedText : ''])),
  });
  const { isDirty, isSubmitting } = formState;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setQuestion(''),
      }),
    [subscribe],
  );
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async (typed) => {
    if (typed.length === 0) return setError(edited?.site ?? 'waist', { message: 'Enter a measurement.' });
    if (!isDirty) return onClose();
    const unusualText = describeUnusualValues(typed, date, measurements, units);
    if (unusualText && unusualText !== question) return setQuestion(unusualText);
    for (const { site, valueCm } of typed) if (!(await saveMeasurement(site, date, valueCm))) return;
    onClose();
    showToast(typed.length === 1 ? 'Measurement saved' : 'Measurements saved');
  });

  async function removeEntry({ site, valueCm }: EditedMeasurement) {
    if (!(await saveMeasurement(site, date, null))) return;
    onClose();
    showToast('Measurement removed', { onUndo: () => saveMeasurement(site, date, valueCm) });
  }

  return (
    <Stack>
      {!edited && <DateField label="Date" value={date} maximumDate={today} onChange={setDate} />}
      <Row align="flex-start" wrap>
        {(edited ? [edited.site] : SITES).map((site) => (
          <FormNumberField
            key={site}
            control={control}
            name={site}
            label={SITE_NAMES[site]}
            suffix={getUnitLabel('circumference', units)}
            style={styles.field}
          />
        ))}
      </Row>
      {edited && <Button variant="text" tone="error" label="Remove" onPress={() => removeEntry(edited)} />}
      <SheetFooter>
        {question !== '' && <Banner icon="help-circle" title="Could it be a typo?" message={question} />}
        <Button
          label={question ? "It's right, save it" : 'Save'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </SheetFooter>
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '40%' } });
