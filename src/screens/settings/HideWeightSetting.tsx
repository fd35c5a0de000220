import { Card, ErrorBanner, SwitchRow } from '../../components';
import { useIsWeightHidden, useUpdateAccount } from '../../hooks/useAccount';

export function HideWeightSetting() {
  const isWeightHidden = useIsWeightHidden();
  const { mutate: updateAccount, isPending, variables, error } = useUpdateAccount();
  const pendingValue = isPending ? variables.body.isWeightHidden : undefined;

  return (
    <Card style={{ paddingVertical: 2, gap: 0 }}>
      <SwitchRow
        icon="eye-off"
        iconTone="amber"
        title="Hide my weight"
        subtitle="No weight on your screens. Your coach still sees it, and knows not to mention it."
        value={pendingValue ?? isWeightHidden}
        disabled={isPending}
        onChange={(value) => updateAccount({ body: { isWeightHidden: value } })}
      />
      <ErrorBanner error={error} />
    </Card>
  );
}
