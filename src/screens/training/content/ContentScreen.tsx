import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';

import { ScreenFrame, SegmentedControl } from '../../../components';
import { useIsLeadOrAdmin } from '../../../hooks/useAccount';
import { GroupSessionsSegment } from '../../groupSessions/GroupSessionsSegment';
import { RecipesSegment } from '../../nutrition/recipes/RecipesSegment';
import { ExercisesScreen } from '../exercises/ExercisesScreen';
import { TemplatesSegment } from '../programs/TemplatesSegment';
import { ContentItemsSegment } from './ContentItemsSegment';

const LEAD_SECTIONS = [
  { value: 'library', label: 'Library' },
  { value: 'programs', label: 'Programs' },
  { value: 'recipes', label: 'Recipes' },
  { value: 'sessions', label: 'Sessions' },
] as const;

/** A lead opens the exercise catalog from the Library section. */
const COACH_SECTIONS = [
  { value: 'recipes', label: 'Recipes' },
  { value: 'exercises', label: 'Exercises' },
] as const;

type Section = (typeof LEAD_SECTIONS | typeof COACH_SECTIONS)[number]['value'];
type ContentParams = { section?: Section } | undefined;

export function ContentScreen({ route }: StaticScreenProps<ContentParams>) {
  const navigation = useNavigation<NavigationProp<{ Content: ContentParams }, 'Content'>>();
  const options = useIsLeadOrAdmin() ? LEAD_SECTIONS : COACH_SECTIONS;
  const { value: section } = options.find(({ value }) => value === route.params?.section) ?? options[0];

  return (
    <ScreenFrame
      header={
        <SegmentedControl<Section>
          options={options}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'library' && <ContentItemsSegment />}
      {section === 'programs' && <TemplatesSegment />}
      {section === 'recipes' && <RecipesSegment />}
      {section === 'sessions' && <GroupSessionsSegment />}
      {section === 'exercises' && <ExercisesScreen />}
    </ScreenFrame>
  );
}
