import { useQuery } from '@tanstack/react-query';

import type { MacroTarget } from '../../api/generated';
import { listMacroTargetsOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  AppText,
  Card,
  CardHeader,
  EmptyState,
  ListRow,
  ListScreen,
  Row,
  SectionHeader,
  StatTile,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { macroTones } from '../../theme';
import { formatDateWithYear } from '../../utils/dates';
import { formatMacros } from '../../utils/macros';
import { formatNumber } from '../../utils/numbers';

export function TargetsScreen() {
  const { id: memberId } = useAccount();
  const query = useQuery(listMacroTargetsOptions({ path: { memberId } }));
  const currentTarget = query.data?.[0];
  const describeAuthor = ({ setBy }: MacroTarget) => (setBy === memberId ? 'you' : 'your coach');

  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      listHeader={
        currentTarget && (
          <>
            <Card>
              <CardHeader
                title="Every day"
                subtitle={`Set by ${describeAuthor(currentTarget)} on ${formatDateWithYear(currentTarget.effectiveFrom)}`}
              />
              <AppText variant="display" tone="primary">{`${formatNumber(currentTarget.kcal)} kcal`}</AppText>
            </Card>
            <Row align="stretch">
              <StatTile value={`${currentTarget.proteinG} g`} label="protein" tone={macroTones.protein} />
              <StatTile value={`${currentTarget.carbsG} g`} label="carbs" tone={macroTones.carbs} />
              <StatTile value={`${currentTarget.fatG} g`} label="fat" tone={macroTones.fat} />
            </Row>
            <SectionHeader title="History" />
          </>
        )
      }
      renderItem={(target) => (
        <ListRow
          title={`${formatNumber(target.kcal)} kcal · ${formatMacros(target)}`}
          subtitle={`From ${formatDateWithYear(target.effectiveFrom)}, set by ${describeAuthor(target)}`}
        />
      )}
      emptyState={
        <EmptyState icon="flag" title="No targets yet" message="Your coach sets them from your intake." />
      }
    />
  );
}
