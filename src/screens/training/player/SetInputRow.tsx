import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import type { Exercise } from '../../../api/generated';
import { AppText, BareInput, FieldMessage, Row, Stack } from '../../../components';
import { colors, fonts, layout, radii } from '../../../theme';
import { getUnitLabel, type UnitSystem } from '../../../utils/units';
import { describeLoadColumn } from './playerLabels';
import type { ParsedSet, SetInput } from './setInputs';

type SetColumns = Pick<Exercise, 'name' | 'measure' | 'isWeighted'> & Partial<Pick<Exercise, 'loadType'>>;

interface SetColumnHeadingsProps {
  exercise: SetColumns;
  units: UnitSystem;
  captionHeading?: string;
}

export function SetColumnHeadings({ exercise, units, captionHeading }: SetColumnHeadingsProps) {
  const headingProps = { variant: 'small', tone: 'muted', maxFontSizeMultiplier: 1.2 } as const;
  return (
    <Row aria-hidden gap={8} align="flex-end" style={styles.headings}>
      <AppText {...headingProps} style={styles.number}>
        SET
      </AppText>
      <AppText {...headingProps} style={styles.caption}>
        {captionHeading}
      </AppText>
      {exercise.isWeighted && (
        <AppText {...headingProps} style={styles.column}>
          {describeLoadColumn(exercise.loadType, units)}
        </AppText>
      )}
      <AppText {...headingProps} style={styles.column}>
        {exercise.measure === 'seconds' ? 'SECS' : 'REPS'}
      </AppText>
    </Row>
  );
}

function NumberCell({ isInvalid, ...inputProps }: TextInputProps & { isInvalid: boolean }) {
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

interface SetInputRowProps {
  exercise: SetColumns;
  input: SetInput;
  error: ParsedSet['error'];
  setNumber: number;
  caption?: string;
  isHighlighted?: boolean;
  /** The last column, such as a `Tick`. */
  control: ReactNode;
  onChange: (changes: Partial<SetInput>) => void;
}

export function SetInputRow({
  exercise,
  input,
  error,
  setNumber,
  caption,
  isHighlighted,
  control,
  onChange,
}: SetInputRowProps) {
  const label = `${exercise.name} set ${setNumber}`;
  const { units } = input.load;
  return (
    <Stack gap={4}>
      <Row gap={8}>
        <AppText variant="label" tone={isHighlighted ? 'primary' : 'muted'} style={styles.number}>
          {setNumber}
        </AppText>
        <AppText variant="caption" tone="muted" style={styles.caption}>
          {caption}
        </AppText>
        {exercise.isWeighted && (
          <NumberCell
            aria-label={`${label} load in ${getUnitLabel('weight', units)}`}
            inputMode="decimal"
            value={input.load.text}
            isInvalid={error?.field === 'load'}
            onChangeText={(text) => onChange({ load: { text, units } })}
          />
        )}
        <NumberCell
          aria-label={`${label} ${exercise.measure}`}
          inputMode="numeric"
          value={input.repsText}
          isInvalid={error?.field === 'reps'}
          onChangeText={(repsText) => onChange({ repsText })}
        />
        {control}
      </Row>
      <FieldMessage error={error?.message} />
    </Stack>
  );
}

const CONTROL_COLUMN_WIDTH = 36;

const styles = StyleSheet.create({
  headings: { paddingRight: CONTROL_COLUMN_WIDTH },
  number: { width: 28 },
  caption: { flex: 1 },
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
