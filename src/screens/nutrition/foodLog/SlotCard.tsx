import type { FoodLog } from '../../../api/generated';
import { AppText, IconButton, ListRow, RecipePicture, Row, RowGroup } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { calculateTotalKcal, formatTotalKcal, sumNutrients } from '../../../utils/foodItems';
import { formatNumber } from '../../../utils/numbers';
import { SLOT_STYLES } from '../shared/mealLabels';
import { formatAmount, formatNutrients, formatProtein, joinLabelParts } from './foodLabels';
import type { SlotGroup } from './slotGroups';

const UNSLOTTED_STYLE = { icon: 'cafe', tone: 'blue' } as const;

interface SlotCardProps {
  group: SlotGroup;
  /** Undefined for a read-only log. */
  actions?: { onAdd: () => void; onOpenMenu: () => void; onEdit: (log: FoodLog) => void };
}

/** The logs of one slot under their subtotal. */
export function SlotCard({ group: { slot, label, logs }, actions }: SlotCardProps) {
  const { units } = useAccount();
  const { icon, tone } = slot ? SLOT_STYLES[slot] : UNSLOTTED_STYLE;
  const subtotal = sumNutrients(logs);
  return (
    <RowGroup>
      <ListRow
        title={label}
        subtitle={
          logs.length > 0 ? joinLabelParts([formatTotalKcal(subtotal), formatProtein(subtotal)]) : undefined
        }
        icon={icon}
        iconTone={tone}
        control={
          actions &&
          slot && (
            <Row gap="md">
              <IconButton
                icon="ellipsis-horizontal"
                label={`${label} options`}
                variant="plain"
                tone="muted"
                size={32}
                onPress={actions.onOpenMenu}
              />
              <IconButton
                icon="add"
                label={`Add to ${label.toLowerCase()}`}
                variant="tinted"
                tone="primary"
                size={32}
                onPress={actions.onAdd}
              />
            </Row>
          )
        }
      />
      {logs.map((log) => (
        <ListRow
          key={log.plannedSlot ?? log.id}
          title={log.name}
          subtitle={joinLabelParts([formatAmount(log, units), formatNutrients(log)])}
          leading={log.recipeId ? <RecipePicture pictureId={log.pictureId} size={44} /> : undefined}
          trailing={
            <AppText variant="label" aria-label={formatTotalKcal(log)}>
              {formatNumber(calculateTotalKcal(log))}
            </AppText>
          }
          onPress={actions && (() => actions.onEdit(log))}
        />
      ))}
    </RowGroup>
  );
}
