import {
  AppText,
  Avatar,
  Button,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '../../../components';
import { useBlockedMembers, useForum, useSetMemberBlock } from '../../../hooks/community/useForum';
import { useAccount } from '../../../hooks/useAccount';
import { SuspensionBanner } from './SuspensionBanner';

const GUIDELINES = [
  {
    icon: 'heart',
    iconTone: 'error',
    title: 'Be kind',
    subtitle: "Cheer each other on. No comments on anyone's body, and no shaming.",
  },
  {
    icon: 'medkit',
    iconTone: 'blue',
    title: "Share, don't prescribe",
    subtitle: 'Say what worked for you. No crash diets, pills or medical advice.',
  },
  {
    icon: 'lock-closed',
    iconTone: 'violet',
    title: 'Keep it private',
    subtitle: "What's shared here stays here.",
  },
  {
    icon: 'pricetag',
    iconTone: 'amber',
    title: 'No selling',
    subtitle: 'No promotions, referral codes or spam.',
  },
  {
    icon: 'flag',
    iconTone: 'primary',
    title: 'Tell us',
    subtitle: 'Report anything that feels wrong. The program lead reads every report.',
  },
] as const;

export function GuidelinesScreen() {
  const { role } = useAccount();
  const suspension = useForum().data?.suspension;
  return (
    <Screen>
      {suspension && <SuspensionBanner suspension={suspension} />}
      <RowGroup>
        {GUIDELINES.map((guideline) => (
          <ListRow key={guideline.title} {...guideline} />
        ))}
      </RowGroup>
      {role === 'member' && <BlockedMembers />}
    </Screen>
  );
}

function BlockedMembers() {
  const query = useBlockedMembers();
  const { mutate: setBlock, isPending, variables } = useSetMemberBlock();
  return (
    <>
      <SectionHeader title="Blocked members" />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(members) =>
          members.length === 0 ? (
            <AppText variant="caption" tone="muted">
              {"You haven't blocked anyone. You can block a member from the menu on her post."}
            </AppText>
          ) : (
            <RowGroup>
              {members.map(({ id, displayName }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  control={
                    <Button
                      variant="text"
                      label="Unblock"
                      accessibilityLabel={`Unblock ${displayName}`}
                      isLoading={isPending && variables.path.userId === id}
                      onPress={() => setBlock({ path: { userId: id }, body: { isBlocked: false } })}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
