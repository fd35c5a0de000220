import type { CycleLog } from '../../api/generated';
import { AppText, Card, Chip, LabeledField, MultiChipGroup, Row, Stack, Tick } from '../../components';
import { getCycleDay, saveCycleDay } from '../../hooks/cycle/useCycleLog';
import { useIsEnrolledMember } from '../../hooks/useAccount';
import { formatLongDate } from '../../utils/dates';
import { SYMPTOM_LABELS } from './cycleText';

export function CycleDayCard({ log, date }: { log: CycleLog; date: string }) {
  const canLog = useIsEnrolledMember();
  const day = getCycleDay(log, date);
  // A symptom that was logged in another life stage stays visible, so that it can be cleared.
  const symptoms = [...new Set([...log.offeredSymptoms, ...day.symptoms])];
  const hasPeriodTick = canLog && (log.offersPeriod || day.isPeriod);
  return (
    <Card>
      <Row>
        <Stack flex gap={0}>
          <AppText variant="heading" role="heading">
            {formatLongDate(date)}
          </AppText>
        </Stack>
        {hasPeriodTick && (
          <Row gap="sm">
            <AppText variant="label" tone={day.isPeriod ? 'error' : 'muted'} aria-hidden>
              Period
            </AppText>
            <Tick
              label="Period day"
              isChecked={day.isPeriod}
              onChange={(isPeriod) => void saveCycleDay(log, { ...day, isPeriod })}
            />
          </Row>
        )}
      </Row>
      {canLog ? (
        <LabeledField label="Symptoms">
          <MultiChipGroup
            label="Symptoms"
            options={symptoms.map((value) => ({ value, label: SYMPTOM_LABELS[value] }))}
            values={day.symptoms}
            onChange={(values) => void saveCycleDay(log, { ...day, symptoms: values })}
          />
        </LabeledField>
      ) : (
        <Row gap="xs" wrap>
          {day.isPeriod && <Chip label="Period" tone="error" />}
          {day.symptoms.map((symptom) => (
            <Chip key={symptom} label={SYMPTOM_LABELS[symptom]} tone="violet" />
          ))}
          {!day.isPeriod && day.symptoms.length === 0 && <AppText tone="muted">Nothing logged.</AppText>}
        </Row>
      )}
      {!log.offersPeriod && (
        <AppText variant="caption" tone="muted">
          If you notice any bleeding at this stage, call your doctor or midwife.
        </AppText>
      )}
    </Card>
  );
}
