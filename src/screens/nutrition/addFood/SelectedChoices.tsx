import { useState } from 'react';

import { IconButton, ListRow, RowGroup } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { formatFoodSummary } from '../foodLog/foodLabels';
import { ChoiceSheet } from './ChoiceSheet';
import type { FoodChoice } from './foodChoices';

interface SelectedChoicesProps {
  choices: FoodChoice[];
  variant?: 'card' | 'plain';
  onChange: (choice: FoodChoice) => void;
  onRemove: (key: string) => void;
}

/** The chosen foods. A row opens its amount. */
export function SelectedChoices({ choices, variant, onChange, onRemove }: SelectedChoicesProps) {
  const { units } = useAccount();
  const [openKey, setOpenKey] = useState<string | null>(null);
  return (
    <>
      <RowGroup variant={variant}>
        {choices.map(({ key, item }) => (
          <ListRow
            key={key}
            title={item.name}
            subtitle={formatFoodSummary(item, units)}
            onPress={() => setOpenKey(key)}
            control={
              <IconButton
                icon="close"
                label={`Remove ${item.name}`}
                variant="tinted"
                tone="muted"
                size={30}
                onPress={() => onRemove(key)}
              />
            }
          />
        ))}
      </RowGroup>
      <ChoiceSheet
        choice={choices.find(({ key }) => key === openKey) ?? null}
        submitLabel="Update"
        onSubmit={onChange}
        onClose={() => setOpenKey(null)}
      />
    </>
  );
}
