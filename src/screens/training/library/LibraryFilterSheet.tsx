import { Button, ChipGroup, LabeledField, MultiChipGroup, Sheet, type SheetProps } from '../../../components';
import { EQUIPMENT_OPTIONS } from '../shared/contentLabels';
import { DURATION_FILTERS, type LibraryFilters } from './libraryFilters';

const DURATION_OPTIONS = [
  { value: null, label: 'Any length' },
  ...Object.entries(DURATION_FILTERS).map(([value, { label }]) => ({
    value: value as LibraryFilters['duration'],
    label,
  })),
];

const EQUIPMENT_FILTER_OPTIONS = [{ value: 'none', label: 'No equipment' } as const, ...EQUIPMENT_OPTIONS];

interface LibraryFilterSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  filters: LibraryFilters;
  onChange: (changes: Partial<LibraryFilters>) => void;
}

export function LibraryFilterSheet({ filters, onChange, ...sheetProps }: LibraryFilterSheetProps) {
  function changeEquipment(values: LibraryFilters['equipment']) {
    onChange({ equipment: values.at(-1) === 'none' ? ['none'] : values.filter((value) => value !== 'none') });
  }

  return (
    <Sheet {...sheetProps} title="Filters">
      <LabeledField label="How long do you have?">
        <ChipGroup
          label="Duration"
          options={DURATION_OPTIONS}
          value={filters.duration}
          onChange={(duration) => onChange({ duration })}
        />
      </LabeledField>
      <LabeledField label="What would you like to use?">
        <MultiChipGroup
          label="Equipment"
          options={EQUIPMENT_FILTER_OPTIONS}
          values={filters.equipment}
          onChange={changeEquipment}
        />
      </LabeledField>
      <Button label="Show results" onPress={sheetProps.onClose} />
      <Button label="Reset" variant="text" onPress={() => onChange({ duration: null, equipment: [] })} />
    </Sheet>
  );
}
