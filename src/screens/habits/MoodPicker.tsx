import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText, Row, Touchable } from '../../components';
import { applyOpacity, colors, radii, spacing } from '../../theme';
import { MOOD_NAMES } from '../../utils/habits';

const FACE_COLORS = [colors.error, colors.amber, colors.violet, colors.blue, colors.primary];

/** The mouth curves from a frown at `mood` 1 to a smile at 5. */
function MoodFace({ mood, color }: { mood: number; color: string }) {
  const curve = (mood - 3) * 4;
  const cornerY = 26 - curve / 3;
  return (
    <Svg width={42} height={42} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={19} fill={applyOpacity(color, 0.18)} />
      <Circle cx={14} cy={16} r={2} fill={color} />
      <Circle cx={26} cy={16} r={2} fill={color} />
      <Path
        d={`M13 ${cornerY} Q20 ${cornerY + curve} 27 ${cornerY}`}
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}

export function MoodPicker({ value, onChange }: { value: number | null; onChange: (mood: number) => void }) {
  return (
    <Row role="radiogroup" aria-label="Mood" gap={2} align="stretch">
      {MOOD_NAMES.map((name, index) => {
        const mood = index + 1;
        const color = FACE_COLORS[index] ?? colors.primary;
        const isSelected = mood === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={[styles.option, isSelected && { borderColor: color }]}
          >
            <MoodFace mood={mood} color={color} />
            <AppText variant="small" tone={isSelected ? 'default' : 'muted'} align="center">
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
