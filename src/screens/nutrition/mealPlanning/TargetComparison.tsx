import type { MacroTarget } from '../../../api/generated';
import { AppText, ProgressBar, Row, Stack } from '../../../components';
import { macroTones } from '../../../theme';
import { calculateKcal, type Macros } from '../../../utils/macros';
import { formatNumber } from '../../../utils/numbers';

const NUTRIENTS = [
  { key: 'kcal', label: 'kcal', tone: 'primary' },
  { key: 'proteinG', label: 'Protein', tone: macroTones.protein },
  { key: 'carbsG', label: 'Carbs', tone: macroTones.carbs },
  { key: 'fatG', label: 'Fat', tone: macroTones.fat },
] as const;

/** A day's planned totals, each against its target. */
export function TargetComparison({ macros, target }: { macros: Macros; target: MacroTarget | null }) {
  const totals = { ...macros, kcal: calculateKcal(macros) };
  return (
    <Row gap="md" align="flex-start">
      {NUTRIENTS.map(({ key, label, tone }) => {
        const targetText = target ? `of ${formatNumber(target[key])}` : 'no target';
        return (
          <Stack key={key} flex gap={4}>
            <Stack gap={0} aria-hidden>
              <AppText variant="small" tone="muted">
                {label}
              </AppText>
              <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(totals[key])}
              </AppText>
              <AppText variant="small" tone="muted">
                {targetText}
              </AppText>
            </Stack>
            <ProgressBar
              tone={tone}
              progress={target ? totals[key] / target[key] : 0}
              label={`${label}: ${formatNumber(totals[key])} ${targetText}`}
            />
          </Stack>
        );
      })}
    </Row>
  );
}
