import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow, RowGroup, Tick } from '../../components';
import { getCycleDay, saveCycleDay, useCycleLog } from '../../hooks/cycle/useCycleLog';
import { SYMPTOM_LABELS } from './cycleText';

/** Renders nothing while the log is off. */
export const CycleTodayRow = memo(function CycleTodayRow({ date }: { date: string }) {
  const navigation = useNavigation();
  const log = useCycleLog().data?.log;
  if (!log) return null;
  const day = getCycleDay(log, date);
  const periodTitle = day.isPeriod ? 'Period day' : 'Period today?';
  return (
    <RowGroup>
      <ListRow
        icon="flower"
        iconTone="error"
        title={log.offersPeriod ? periodTitle : 'Symptoms today'}
        subtitle={day.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', ') || 'Add symptoms'}
        subtitleLines={1}
        onPress={() => navigation.navigate('Cycle')}
        control={
          log.offersPeriod ? (
            <Tick
              label="Period today"
              isChecked={day.isPeriod}
              onChange={(isPeriod) => void saveCycleDay(log, { ...day, isPeriod })}
            />
          ) : undefined
        }
      />
    </RowGroup>
  );
});
