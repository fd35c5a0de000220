import { StyleSheet, type TextInputProps } from 'react-native';

import type { Exercise } from '../../api/generated';
import { AppText, BareInput, FieldMessage, Row, Stack, Tick } from '../../components';
import type { SetDraft } from '../../stores/workoutDrafts';
import { colors, fonts, layout, radii } from '../../theme';
import { formatSet } from '../../utils/exerciseSets';
import { getUnitLabel, type UnitSystem } from '../../utils/units';
import type { SetRow } from './setRows';

interface SetColumnsProps {
  exercise: Exercise;
  units: UnitSystem;
}

export function SetColumnHeadings({ exercise, units }: SetColumnsProps) {
  const headingProps = { variant: 'small', tone: 'muted', maxFontSizeMultiplier: 1.2 } as const;
  return (
    <Row aria-hidden gap={8} style={styles.headings}>
      <AppText {...headingProps} style={styles.number}>
        SET
      </AppText>
      <AppText {...headingProps} style={styles.lastSet}>
        LAST TIME
      </AppText>
      {exercise.isWeighted && (
        <AppText {...headingProps} style={styles.column}>
          {getUnitLabel('weight', units).toUpperCase()}
        </AppText>
      )}
      <AppText {...headingProps} style={styles.column}>
        {exercise.measure === 'seconds' ? 'SECS' : 'REPS'}
      </AppText>
    </Row>
  );
}

function SetInput({ isInvalid, ...inputProps }: TextInputProps & { isInvalid: boolean }) {
  return (
    <BareInput
      selectTextOnFocus
      maxLength={6}
      maxFontSizeMultiplier={1.2}
      placeholder="–"
      style={[styles.column, styles.input, isInvalid && styles.invalid]}
      {...inputProps}
    />
  );
}

interface SetInputRowProps extends SetColumnsProps {
  row: SetRow;
  setNumber: number;
  onChange: (changes: SetDraft) => void;
}

export function SetInputRow({ exercise, units, row, setNumber, onChange }: SetInputRowProps) {
  const label = `${exercise.name} set ${setNumber}`;
  return (
    <Stack gap={4}>
      <Row gap={8}>
        <AppText variant="label" tone={row.isDone ? 'primary' : 'muted'} style={styles.number}>
          {setNumber}
        </AppText>
        <AppText variant="caption" tone="muted" style={styles.lastSet}>
          {row.lastSet ? formatSet(row.lastSet, exercise.measure, units) : '–'}
        </AppText>
        {exercise.isWeighted && (
          <SetInput
            aria-label={`${label} load in ${getUnitLabel('weight', units)}`}
            inputMode="decimal"
            value={row.loadText}
            isInvalid={row.error?.field === 'load'}
            onChangeText={(loadText) => onChange({ loadText })}
          />
        )}
        <SetInput
          aria-label={`${label} ${exercise.measure}`}
          inputMode="numeric"
          value={row.repsText}
          isInvalid={row.error?.field === 'reps'}
          onChangeText={(repsText) => onChange({ repsText })}
        />
        <Tick
          label={`${label} done`}
          isChecked={row.isDone}
          disabled={!row.isDone && !row.value}
          onChange={(isDone) => onChange({ isDone, loadText: row.loadText, repsText: row.repsText })}
        />
      </Row>
      <FieldMessage error={row.error?.message} />
    </Stack>
  );
}

const TICK_COLUMN_WIDTH = 36;

const styles = StyleSheet.create({
  headings: { paddingRight: TICK_COLUMN_WIDTH },
  number: { width: 28 },
  lastSet: { flex: 1 },
  column: { width: 58, textAlign: 'center' },
  input: {
    height: layout.touchTarget,
    fontFamily: fonts.bold,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  invalid: { borderColor: colors.error },
});
