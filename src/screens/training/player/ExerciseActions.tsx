import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { spacing } from '../../../theme';
import type { ExerciseSheetKind } from './workoutSessionProps';

interface ExerciseActionsProps {
  exerciseName: string;
  /** Leaves only "This hurts". */
  isDone?: boolean;
  onOpenSheet: (kind: ExerciseSheetKind) => void;
  onSkip: () => void;
}

export function ExerciseActions({ exerciseName, isDone, onOpenSheet, onSkip }: ExerciseActionsProps) {
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Row wrap gap={8}>
      {!isDone && (
        <>
          <Button
            {...buttonProps}
            label="Swap"
            accessibilityLabel={`Swap ${exerciseName}`}
            onPress={() => onOpenSheet('swap')}
          />
          <Button
            {...buttonProps}
            label="Skip"
            accessibilityLabel={`Skip ${exerciseName}`}
            onPress={onSkip}
          />
        </>
      )}
      <Button {...buttonProps} label="This hurts" onPress={() => onOpenSheet('pain')} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 80, paddingHorizontal: spacing.sm } });
