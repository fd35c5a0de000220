import { StyleSheet, type TextInputProps } from 'react-native';

import { AppText, BareInput, Card, FieldMessage, IconButton, Row, Stack } from '../../../../components';
import { useMemberCatalog } from '../../../../hooks/training/useMemberExercises';
import { useAccount } from '../../../../hooks/useAccount';
import { colors, fonts, layout, spacing } from '../../../../theme';
import { listOwnedWeights } from '../../../../utils/memberExercises';
import { getUnitLabel } from '../../../../utils/units';
import { describeLoadColumn } from '../playerLabels';
import type { SetInput } from '../setInputs';
import type { WorkoutStep } from '../workoutSteps';
import { stepAmount, stepLoad } from './setSteps';

interface AdjusterProps extends Pick<TextInputProps, 'inputMode' | 'onChangeText'> {
  heading: string;
  /** Names the value in the accessibility labels. */
  label: string;
  text: string;
  isInvalid: boolean;
  /** The input after one step. Undefined disables that button. */
  getStep: (direction: 1 | -1) => Partial<SetInput> | undefined;
  onStep: (changes: Partial<SetInput>) => void;
}

function Adjuster({ heading, label, text, isInvalid, getStep, onStep, ...inputProps }: AdjusterProps) {
  function renderButton(direction: 1 | -1) {
    const changes = getStep(direction);
    return (
      <IconButton
        icon={direction === 1 ? 'add' : 'remove'}
        label={`${direction === 1 ? 'Increase' : 'Decrease'} ${label}`}
        variant="tinted"
        size={36}
        disabled={!changes}
        onPress={() => changes && onStep(changes)}
      />
    );
  }

  return (
    <Card style={[styles.card, isInvalid && styles.invalid]}>
      <AppText variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.2}>
        {heading}
      </AppText>
      <Row gap={4}>
        {renderButton(-1)}
        <BareInput
          aria-label={label}
          selectTextOnFocus
          maxLength={6}
          maxFontSizeMultiplier={1}
          placeholder="–"
          returnKeyType="done"
          value={text}
          style={[styles.input, text.length > 3 && styles.longInput]}
          {...inputProps}
        />
        {renderButton(1)}
      </Row>
    </Card>
  );
}

interface SetAdjustersProps {
  step: WorkoutStep;
  onChange: (changes: Partial<SetInput>) => void;
}

/** The load and the amount of one set, each with step buttons and a typed value. */
export function SetAdjusters({ step: { exercise, row }, onChange }: SetAdjustersProps) {
  const { id: memberId, units } = useAccount();
  const ownedWeightsKg = listOwnedWeights(exercise, useMemberCatalog(memberId).data);
  const { measure, reps, maxReps, isPerSide } = exercise;
  const amountHeading = [
    `${measure === 'seconds' ? 'SECS' : 'REPS'}${isPerSide ? ' EACH SIDE' : ''}`,
    maxReps ? `${reps}–${maxReps}` : reps,
  ].join(' · ');

  return (
    <Stack gap={4}>
      <Row align="stretch" gap={8}>
        {exercise.isWeighted && (
          <Adjuster
            heading={describeLoadColumn(exercise.loadType, units)}
            label={`load in ${getUnitLabel('weight', units)}`}
            inputMode="decimal"
            text={row.load.text}
            isInvalid={row.error?.field === 'load'}
            getStep={(direction) => stepLoad(row.load, direction, ownedWeightsKg)}
            onStep={onChange}
            onChangeText={(text) => onChange({ load: { text, units } })}
          />
        )}
        <Adjuster
          heading={amountHeading}
          label={measure}
          inputMode="numeric"
          text={row.repsText}
          isInvalid={row.error?.field === 'reps'}
          getStep={(direction) => stepAmount(row.repsText, direction, measure)}
          onStep={onChange}
          onChangeText={(repsText) => onChange({ repsText })}
        />
      </Row>
      <FieldMessage error={row.error?.message} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 0,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: 8,
    paddingBottom: spacing.xs,
  },
  invalid: { borderColor: colors.error },
  input: { flex: 1, height: layout.touchTarget, textAlign: 'center', fontFamily: fonts.bold, fontSize: 28 },
  longInput: { fontSize: 20 },
});
