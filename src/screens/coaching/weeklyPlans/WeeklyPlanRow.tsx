import { StyleSheet, View } from 'react-native';

import type { WeeklyPlan } from '../../../api/generated';
import { Avatar, ListRow, RecipePicture, Tick } from '../../../components';
import { describePlan } from './planLabels';

const PICTURE_SIZE = 40;
const PICTURE_OFFSET = 24;

interface WeeklyPlanRowProps {
  plan: WeeklyPlan;
  isSelected: boolean;
  isSelectionLocked: boolean;
  onSelect: (isSelected: boolean) => void;
  onPress: () => void;
}

function PlanPictures({ plan: { meals, member } }: { plan: WeeklyPlan }) {
  return (
    <View style={styles.pictures}>
      {meals ? (
        <>
          <RecipePicture pictureId={meals.pictureIds[0]} size={PICTURE_SIZE} />
          <View style={styles.secondPicture}>
            <RecipePicture pictureId={meals.pictureIds[1]} size={PICTURE_SIZE} />
          </View>
        </>
      ) : (
        <Avatar name={member.displayName} />
      )}
    </View>
  );
}

export function WeeklyPlanRow({
  plan,
  isSelected,
  isSelectionLocked,
  onSelect,
  onPress,
}: WeeklyPlanRowProps) {
  const { displayName } = plan.member;
  const rowProps = { title: displayName, subtitle: describePlan(plan), onPress };
  if (plan.status !== 'ready') {
    return (
      <ListRow
        {...rowProps}
        leading={<Avatar name={displayName} />}
        subtitleTone={plan.status === 'blocked' ? 'amber' : 'muted'}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={<PlanPictures plan={plan} />}
      control={
        <Tick
          label={`Include ${displayName}`}
          isChecked={isSelected}
          disabled={isSelectionLocked}
          onChange={onSelect}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  pictures: { width: PICTURE_SIZE + PICTURE_OFFSET, flexDirection: 'row', justifyContent: 'center' },
  secondPicture: { marginLeft: PICTURE_OFFSET - PICTURE_SIZE },
});
