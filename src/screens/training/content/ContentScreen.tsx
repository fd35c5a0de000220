import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';

import { ScreenFrame, SegmentedControl } from '../../../components';
import { useIsLeadOrAdmin } from '../../../hooks/useAccount';
import { GroupSessionsSegment } from '../../groupSessions/GroupSessionsSegment';
import { RecipesSegment } from '../../nutrition/recipes/RecipesSegment';
import { TemplatesSegment } from '../programs/TemplatesSegment';
import { ContentItemsSegment } from './ContentItemsSegment';

const SECTION_OPTIONS = [
  { value: 'library', label: 'Library' },
  { value: 'programs', label: 'Programs' },
  { value: 'recipes', label: 'Recipes' },
  { value: 'sessions', label: 'Sessions' },
] as const;

type ContentParams = { section?: (typeof SECTION_OPTIONS)[number]['value'] } | undefined;

export function ContentScreen({ route }: StaticScreenProps<ContentParams>) {
  const navigation = useNavigation<NavigationProp<{ Content: ContentParams }, 'Content'>>();
  const section = route.params?.section ?? 'library';
  if (!useIsLeadOrAdmin()) return <RecipesSegment />;

  return (
    <ScreenFrame
      header={
        <SegmentedControl
          options={SECTION_OPTIONS}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'library' && <ContentItemsSegment />}
      {section === 'programs' && <TemplatesSegment />}
      {section === 'recipes' && <RecipesSegment />}
      {section === 'sessions' && <GroupSessionsSegment />}
    </ScreenFrame>
  );
}
