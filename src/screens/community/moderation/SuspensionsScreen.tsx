import { Avatar, Button, EmptyState, ListRow, ListScreen } from '../../../components';
import { useLiftSuspension, useSuspensions } from '../../../hooks/community/useModeration';
import { formatShortDate } from '../../../utils/dates';

export function SuspensionsScreen() {
  const query = useSuspensions();
  const { mutate: liftSuspension, isPending, variables } = useLiftSuspension();
  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={({ member }) => member.id}
      renderItem={({ member: { id, displayName }, endsAt }) => (
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={endsAt ? `Until ${formatShortDate(endsAt)}` : 'Until you lift it'}
          control={
            <Button
              variant="text"
              label="Lift"
              accessibilityLabel={`Lift the suspension of ${displayName}`}
              isLoading={isPending && variables.path.memberId === id}
              onPress={() => liftSuspension({ path: { memberId: id } })}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="happy"
          title="Everyone can post"
          message="You can suspend a member's posting from the menu on her post."
        />
      }
    />
  );
}
