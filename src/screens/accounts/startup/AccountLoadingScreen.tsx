import { Button, QueryFallback, Screen, SkeletonCards, type QueryState } from '../../../components';
import { requestSignOut } from '../../../hooks/accounts/useAuthSession';
import { AppDesignSystem } from './AppDesignSystem';

/** Shown while a signed-in account has no cached profile. */
export function AccountLoadingScreen({ query }: { query: QueryState }) {
  return (
    <AppDesignSystem>
      <Screen
        isHeaderless
        footer={query.error ? <Button variant="text" label="Sign out" onPress={requestSignOut} /> : null}
      >
        <QueryFallback query={query} skeleton={<SkeletonCards heights={[44, 52, 132, 64, 168]} />} />
      </Screen>
    </AppDesignSystem>
  );
}
