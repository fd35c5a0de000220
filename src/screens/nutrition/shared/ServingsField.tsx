import { AppText, Row, Stepper } from '../../../components';
import { LIMITS } from '../../../utils/limits';

export function ServingsField({ value, onChange }: { value: number; onChange: (servings: number) => void }) {
  return (
    <Row justify="space-between">
      <AppText variant="bodyStrong">Servings</AppText>
      <Stepper
        label="servings"
        value={value}
        onChange={onChange}
        min={LIMITS.MIN_SERVINGS}
        max={LIMITS.MAX_SERVINGS}
        step={LIMITS.SERVING_STEP}
      />
    </Row>
  );
}
