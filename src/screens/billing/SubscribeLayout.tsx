import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Screen } from '../../components';
import type { PurchaseFlow } from '../../hooks/billing/usePurchases';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../stores/connectivity';
import { layout } from '../../theme';
import { LegalLinks } from '../accounts/shared/LegalLinks';

interface SubscribeLayoutProps {
  flow: PurchaseFlow;
  /** Shown above Restore and the legal links. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that every state of Subscribe shares. */
export function SubscribeLayout({ flow, footer, children }: SubscribeLayoutProps) {
  const isOffline = useIsOffline();
  const { refetch } = useSubscription(useAccount().id);
  return (
    <Screen
      hasGlow
      isHeaderless
      header={<View style={styles.headerSpacer} />}
      onRefresh={refetch}
      footer={
        <>
          {footer}
          <Row justify="center" gap="lg" wrap>
            <Button
              variant="text"
              label="Restore purchase"
              isLoading={flow.state.name === 'restoring'}
              disabled={isOffline || flow.isBusy}
              onPress={flow.restorePurchase}
            />
            <LegalLinks />
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
}

/** The navigator's header is transparent, so that the glow shows behind it. */
const styles = StyleSheet.create({ headerSpacer: { height: layout.touchTarget } });
