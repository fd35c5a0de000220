import { AppText, Card, CardHeader } from '../../components';

export function PregnancyFoodsNote() {
  return (
    <Card>
      <CardHeader
        title="Your meals will leave out"
        subtitle="Following public health guidance for pregnancy"
      />
      <AppText variant="caption">
        Smoked, raw and high-mercury fish. Deli and cured meats, liver, pâté and game. Soft-ripened, blue and
        unpasteurized cheese and milk. Runny eggs, rare meat, raw sprouts and alcohol.
      </AppText>
      <AppText variant="caption" tone="muted">
        {"Cook meat, fish and eggs through. Your midwife's or doctor's advice comes first."}
      </AppText>
    </Card>
  );
}
