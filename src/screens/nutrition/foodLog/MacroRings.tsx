import type { MacroTarget } from '../../../api/generated';
import { AppText, ProgressRing, Row, Stack } from '../../../components';
import { macroTones } from '../../../theme';
import { calculateTotalKcal, hasUnknownMacros, sumNutrients, type Nutrients } from '../../../utils/foodItems';
import { formatNumber } from '../../../utils/numbers';
import { describeFiber } from './foodLabels';

const MACRO_RINGS = [
  { key: 'proteinG', label: 'Protein', tone: macroTones.protein },
  { key: 'carbsG', label: 'Carbs', tone: macroTones.carbs },
  { key: 'fatG', label: 'Fat', tone: macroTones.fat },
] as const;

const RING_FONT_SCALE = 1.15;

interface MacroRingsProps {
  foodLogs: readonly Nutrients[];
  target: MacroTarget | null;
}

function describeKcal(eatenKcal: number, target: MacroTarget | null) {
  if (!target) return { value: eatenKcal, caption: 'kcal eaten' };
  return {
    value: Math.abs(target.kcal - eatenKcal),
    caption: eatenKcal > target.kcal ? 'kcal over' : 'kcal left',
  };
}

/** Consumed amounts against the target, with the known fiber and a note when macros are incomplete. */
export function MacroRings({ foodLogs, target }: MacroRingsProps) {
  const eaten = sumNutrients(foodLogs);
  const fiberText = describeFiber(foodLogs);
  return (
    <Stack gap="sm">
      <Row gap="xs">
        <CalorieRing eaten={eaten} target={target} />
        <Stack flex gap={4}>
          <GramRings eaten={eaten} target={target} />
          {fiberText !== null && (
            <AppText variant="small" tone="muted" align="center">
              {fiberText}
            </AppText>
          )}
        </Stack>
      </Row>
      {hasUnknownMacros(eaten) && (
        <AppText variant="caption" tone="amber">
          Macros are incomplete: {formatNumber(eaten.kcalWithoutMacros)} kcal came without them.
        </AppText>
      )}
    </Stack>
  );
}

interface RingProps {
  eaten: Nutrients;
  target: MacroTarget | null;
}

function CalorieRing({ eaten, target }: RingProps) {
  const eatenKcal = Math.round(calculateTotalKcal(eaten));
  const { value, caption } = describeKcal(eatenKcal, target);

  return (
    <ProgressRing
      size={100}
      strokeWidth={9}
      progress={target ? eatenKcal / target.kcal : 0}
      label={`Calories: ${formatNumber(eatenKcal)}${target ? ` of ${formatNumber(target.kcal)}` : ''} kcal`}
    >
      <AppText variant="title" maxFontSizeMultiplier={RING_FONT_SCALE}>
        {formatNumber(value)}
      </AppText>
      <AppText variant="small" tone="muted" maxFontSizeMultiplier={RING_FONT_SCALE}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}

function GramRings({ eaten, target }: RingProps) {
  const isLowerBound = hasUnknownMacros(eaten);
  return (
    <Row gap="xs">
      {MACRO_RINGS.map(({ key, label, tone }) => {
        const targetText = target ? `of ${formatNumber(target[key])} g` : 'grams';
        return (
          <Stack key={key} flex gap={4} align="center">
            <ProgressRing
              size={50}
              strokeWidth={5}
              tone={tone}
              progress={target ? eaten[key] / target[key] : 0}
              label={`${label}: ${isLowerBound ? 'at least ' : ''}${formatNumber(eaten[key])} ${targetText}`}
            >
              <AppText variant="label" maxFontSizeMultiplier={RING_FONT_SCALE}>
                {formatNumber(eaten[key])}
                {isLowerBound && '+'}
              </AppText>
            </ProgressRing>
            <Stack gap={0} align="center" aria-hidden>
              <AppText variant="smallStrong" maxFontSizeMultiplier={RING_FONT_SCALE}>
                {label}
              </AppText>
              <AppText
                variant="small"
                tone="muted"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={RING_FONT_SCALE}
              >
                {targetText}
              </AppText>
            </Stack>
          </Stack>
        );
      })}
    </Row>
  );
}
