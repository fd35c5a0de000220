import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isMatch } from 'date-fns/isMatch';

import { ScreenFrame, SegmentedControl } from '../../components';
import { useIsEnrolledMember } from '../../hooks/useAccount';
import { FoodLogSegment } from './foodLog/FoodLogSegment';
import { GroceriesSegment } from './groceries/GroceriesSegment';
import { MealPlanSegment } from './meals/MealPlanSegment';

const SECTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'log', label: 'Food log' },
  { value: 'groceries', label: 'Groceries' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function MealsScreen({ route }: StaticScreenProps<{ section?: Section; date?: string } | undefined>) {
  const navigation = useNavigation();
  const isEnrolled = useIsEnrolledMember();
  const section = SECTIONS.find(({ value }) => value === route.params?.section)?.value ?? 'plan';
  const date = route.params?.date;
  if (!isEnrolled) return <FoodLogSegment />;

  const selectSection = (value: Section) => navigation.dispatch(CommonActions.setParams({ section: value }));
  const selectDate = (value?: string) => navigation.dispatch(CommonActions.setParams({ date: value }));
  return (
    <ScreenFrame header={<SegmentedControl options={SECTIONS} value={section} onChange={selectSection} />}>
      {section === 'plan' && (
        <MealPlanSegment
          selectedDate={date && isMatch(date, 'yyyy-MM-dd') ? date : undefined}
          onSelectDate={selectDate}
        />
      )}
      {section === 'log' && <FoodLogSegment />}
      {section === 'groceries' && <GroceriesSegment />}
    </ScreenFrame>
  );
}
