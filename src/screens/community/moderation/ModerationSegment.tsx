import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  EmptyState,
  Icon,
  ListScreen,
  Row,
  SectionHeader,
  SkeletonCards,
} from '../../../components';
import { useModerationQueue } from '../../../hooks/community/useModeration';
import { spacing } from '../../../theme';
import { usePostDecision } from '../shared/usePostDecision';
import { usePostMenu } from '../shared/usePostMenu';
import { FlaggedPostCard } from './FlaggedPostCard';

const TOOLS = [
  { routeName: 'ForumTopics', label: 'Topics', icon: 'albums', tone: 'primary' },
  { routeName: 'HeldTerms', label: 'Held terms', icon: 'text', tone: 'amber' },
  { routeName: 'Suspensions', label: 'Suspended', icon: 'pause-circle', tone: 'violet' },
] as const;

/** The queue of reported and held posts, below the links to the forum's settings. */
export function ModerationSegment() {
  const navigation = useNavigation();
  const query = useModerationQueue();
  const menu = usePostMenu();
  const { submitDecision, getPendingDecision } = usePostDecision();

  return (
    <>
      <ListScreen
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={(flaggedPost) => (
          <FlaggedPostCard
            flaggedPost={flaggedPost}
            pendingDecision={getPendingDecision(flaggedPost.id)}
            onDecide={(decision) => submitDecision(flaggedPost.post, decision)}
            onOpenMenu={menu.hasActions(flaggedPost.post) ? () => menu.open(flaggedPost.post) : undefined}
          />
        )}
        listHeader={
          <>
            <Row gap={8}>
              {TOOLS.map(({ routeName, label, icon, tone }) => (
                <Card key={routeName} onPress={() => navigation.navigate(routeName)} style={styles.tool}>
                  <Icon name={icon} tone={tone} />
                  <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                    {label}
                  </AppText>
                </Card>
              ))}
            </Row>
            {query.data && query.data.length > 0 && <SectionHeader title="Needs a decision" />}
          </>
        }
        skeleton={<SkeletonCards heights={[260, 260]} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title="Nothing to review"
            message="Reported and held posts will show up here."
          />
        }
      />
      {menu.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: spacing.md, paddingHorizontal: 4 },
});
