import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';

import { Button, ChipGroup, requestConfirmation, Row, SectionHeader } from '../../../components';
import { LIMITS } from '../../../utils/limits';
import { EditableDay, type DayItem } from './EditableDay';
import { formatTemplateDay } from './templateForm';

interface TemplateWeeksFieldProps {
  /** The items of each day; a whole number of weeks. */
  value: DayItem[][];
  onChange: (days: DayItem[][]) => void;
}

export function TemplateWeeksField({ value: days, onChange }: TemplateWeeksFieldProps) {
  const [selectedWeekIndex, setWeekIndex] = useState(0);
  const weekCount = days.length / daysInWeek;
  const weekIndex = Math.min(selectedWeekIndex, weekCount - 1);
  const firstDayIndex = weekIndex * daysInWeek;
  const weekDays = days.slice(firstDayIndex, firstDayIndex + daysInWeek);

  function appendWeek(newDays: DayItem[][]) {
    onChange([...days, ...newDays]);
    setWeekIndex(weekCount);
  }

  async function removeWeek() {
    const isConfirmed =
      weekDays.flat().length === 0 ||
      (await requestConfirmation({
        title: `Remove week ${weekIndex + 1}?`,
        message: 'Later weeks move up to take its place.',
        confirmLabel: 'Remove week',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    onChange([...days.slice(0, firstDayIndex), ...days.slice(firstDayIndex + daysInWeek)]);
  }

  const canAddWeek = weekCount < LIMITS.MAX_TEMPLATE_WEEK_COUNT;
  return (
    <>
      <SectionHeader
        title="Weeks"
        action={
          canAddWeek
            ? { label: 'Add week', icon: 'add', onPress: () => appendWeek(weekDays.map(() => [])) }
            : undefined
        }
      />
      <ChipGroup
        label="Week"
        options={Array.from({ length: weekCount }, (_, index) => ({
          value: index,
          label: String(index + 1),
        }))}
        value={weekIndex}
        onChange={setWeekIndex}
      />
      {weekDays.map((items, index) => (
        <EditableDay
          key={firstDayIndex + index}
          title={formatTemplateDay(firstDayIndex + index)}
          items={items}
          onChange={(newItems) =>
            onChange(days.map((other, dayIndex) => (dayIndex === firstDayIndex + index ? newItems : other)))
          }
        />
      ))}
      <Row wrap justify="space-between">
        {canAddWeek && (
          <Button
            label={`Copy as week ${weekCount + 1}`}
            icon="copy-outline"
            variant="text"
            onPress={() => appendWeek(weekDays)}
          />
        )}
        {weekCount > 1 && (
          <Button label={`Remove week ${weekIndex + 1}`} variant="text" tone="muted" onPress={removeWeek} />
        )}
      </Row>
    </>
  );
}
