import type { UnitSystem } from '../../api/generated';
import { Card, ErrorBanner, ListRow, SegmentedControl, Stack } from '../../components';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { UNIT_OPTIONS } from '../onboarding/intakeOptions';

export function UnitsSetting() {
  const account = useAccount();
  const { mutate: updateAccount, isPending, variables, error } = useUpdateAccount();
  const pendingUnits = isPending ? variables.body.units : undefined;

  return (
    <Card style={{ paddingTop: 2, gap: 0 }}>
      <ListRow
        icon="speedometer"
        iconTone="blue"
        title="Units"
        subtitle="For weight, height, water and food"
      />
      <Stack>
        <SegmentedControl
          options={UNIT_OPTIONS}
          value={pendingUnits ?? account.units}
          onChange={(units: UnitSystem) => updateAccount({ body: { units } })}
        />
        <ErrorBanner error={error} />
      </Stack>
    </Card>
  );
}
