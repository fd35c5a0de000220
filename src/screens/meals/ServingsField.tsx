import { AppText, Row, Stepper } from '../../components';

export function ServingsField({ value, onChange }: { value: number; onChange: (servings: number) => void }) {
  return (
    <Row justify="space-between">
      <AppText variant="bodyStrong">Servings</AppText>
      <Stepper label="servings" value={value} onChange={onChange} min={0.25} max={4} step={0.25} />
    </Row>
  );
}
