import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { ScreenFrame, SegmentedControl } from '../../components';
import { useIsEnrolledMember } from '../../hooks/useAccount';
import { FoodLogSegment } from '../foodLog/FoodLogSegment';
import { GroceriesSegment } from '../groceries/GroceriesSegment';
import { MealPlanSegment } from './MealPlanSegment';

const SECTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'log', label: 'Food log' },
  { value: 'groceries', label: 'Groceries' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function MealsScreen({ route }: StaticScreenProps<{ section?: Section } | undefined>) {
  const navigation = useNavigation();
  const isEnrolled = useIsEnrolledMember();
  const section = SECTIONS.find(({ value }) => value === route.params?.section)?.value ?? 'plan';
  if (!isEnrolled) return <FoodLogSegment />;

  const selectSection = (value: Section) => navigation.dispatch(CommonActions.setParams({ section: value }));
  return (
    <ScreenFrame header={<SegmentedControl options={SECTIONS} value={section} onChange={selectSection} />}>
      {section === 'plan' && <MealPlanSegment />}
      {section === 'log' && <FoodLogSegment />}
      {section === 'groceries' && <GroceriesSegment />}
    </ScreenFrame>
  );
}
