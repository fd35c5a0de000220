import { useState } from 'react';

import type { CookingPreferences } from '../../../api/generated';
import { zCookingPreferences } from '../../../api/generated/zod.gen';
import {
  ChipGroup,
  ChoiceCard,
  LabeledField,
  ListRow,
  QueryView,
  RowGroup,
  SegmentedControl,
  SkeletonCards,
  Stack,
  Stepper,
} from '../../../components';
import { useCookingPreferences, useUpdateCookingPreferences } from '../../../hooks/nutrition/useCooking';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { useAccount } from '../../../hooks/useAccount';
import { getNumberRange } from '../../../utils/numbers';
import { WEEKDAY_NAMES } from '../shared/cookingLabels';

const MINUTE_OPTIONS = [15, 30, 45, 60].map((value) => ({ value, label: `${value} min` }));
const SHOPPING_DAY_OPTIONS = [
  { value: null, label: 'It varies' },
  ...WEEKDAY_NAMES.map((name, value) => ({ value, label: name.slice(0, 3) })),
];
const VARIETY_OPTIONS = [
  {
    value: 'simple',
    title: 'Simple',
    description: 'Cook about five times, and shop from a short list.',
    icon: 'repeat',
  },
  {
    value: 'varied',
    title: 'Varied',
    description: 'A new dinner every night, with more to buy.',
    icon: 'color-palette',
  },
] as const;

/** The signed-in member's cooking preferences. Each change is saved at once. */
export function CookingPreferencesFields() {
  return (
    <QueryView query={useCookingPreferences()} skeleton={<SkeletonCards heights={[72, 72, 96, 150]} />}>
      {(preferences) => <PreferenceControls savedPreferences={preferences} />}
    </QueryView>
  );
}

function PreferenceControls({ savedPreferences }: { savedPreferences: CookingPreferences }) {
  const { id: memberId } = useAccount();
  const update = useUpdateCookingPreferences();
  const [edits, setEdits] = useState<Partial<CookingPreferences>>({});
  const { householdSize, weeknightMinutes, shoppingWeekday, variety } = { ...savedPreferences, ...edits };

  function savePreferences(changes: Partial<CookingPreferences>) {
    setEdits({ ...edits, ...changes });
    update.mutateAsync({ path: { memberId }, body: changes }).catch((error) => {
      setEdits({});
      showErrorToast(error);
    });
  }

  return (
    <Stack gap="lg">
      <RowGroup>
        <ListRow
          title="People at dinner"
          subtitle="You included. Only your plate counts."
          control={
            <Stepper
              label="people at dinner"
              value={householdSize}
              {...getNumberRange(zCookingPreferences.shape.householdSize)}
              onChange={(value) => savePreferences({ householdSize: value })}
            />
          }
        />
      </RowGroup>
      <LabeledField label="Time to cook on weeknights">
        <SegmentedControl
          options={MINUTE_OPTIONS}
          value={weeknightMinutes}
          onChange={(value) => savePreferences({ weeknightMinutes: value })}
        />
      </LabeledField>
      <LabeledField label="Shopping day">
        <ChipGroup
          label="Shopping day"
          options={SHOPPING_DAY_OPTIONS}
          value={shoppingWeekday}
          onChange={(value) => savePreferences({ shoppingWeekday: value })}
        />
      </LabeledField>
      <LabeledField label="Your week">
        <Stack gap="sm" role="radiogroup" aria-label="Your week">
          {VARIETY_OPTIONS.map(({ value, ...option }) => (
            <ChoiceCard
              key={value}
              {...option}
              isSelected={value === variety}
              onPress={() => savePreferences({ variety: value })}
            />
          ))}
        </Stack>
      </LabeledField>
    </Stack>
  );
}
