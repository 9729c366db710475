import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ScreenCoveredContext } from '@/components/sheet';

import { AccessCheck } from './access-check';
import { Paywall } from './paywall';
import { PurchaseSuccess } from './purchase-success';
import { useEntitlement } from './subscription-provider';

const DeferralContext = createContext<((isDeferred: boolean) => void) | null>(null);

/**
 * Shows `children` only to a subscriber. They do not mount before that, so they load nothing.
 * If the plan lapses, a pushed screen stays mounted out of sight, which keeps its unsaved input.
 */
export function EntitlementGate({
  inTab,
  children,
}: PropsWithChildren<{ inTab: boolean }>): ReactElement {
  const { access } = useEntitlement();
  const [isDeferred, setIsDeferred] = useState(false);
  const [hasOpened, setHasOpened] = useState(false);
  const [hasShownPaywall, setHasShownPaywall] = useState(false);
  const endSuccess = useCallback(() => setHasShownPaywall(false), []);

  const isOpen = access === 'granted' || isDeferred;
  const isPaywallShown = !isOpen && access === 'denied';
  const isSuccessShown = isOpen && hasShownPaywall;
  const isCovered = !isOpen || isSuccessShown;
  if (isOpen && !hasOpened) setHasOpened(true);
  if (isPaywallShown && !hasShownPaywall) setHasShownPaywall(true);
  const isMounted = isOpen || (hasOpened && !inTab);

  useEffect(() => {
    if (isPaywallShown && hasOpened) Keyboard.dismiss();
  }, [isPaywallShown, hasOpened]);

  return (
    <View style={styles.fill}>
      <View style={isCovered ? styles.hidden : styles.fill}>
        <ScreenCoveredContext value={isCovered}>
          {isMounted && <DeferralContext value={setIsDeferred}>{children}</DeferralContext>}
        </ScreenCoveredContext>
      </View>
      {isPaywallShown && <Paywall inTab={inTab} />}
      {isSuccessShown && <PurchaseSuccess inTab={inTab} onEnd={endSuccess} />}
      {!isOpen && !isPaywallShown && <AccessCheck inTab={inTab} />}
    </View>
  );
}

/** Keeps the Paywall from covering the screen while `isBusy`, such as during a recording. */
export function usePaywallDeferral(isBusy: boolean): void {
  const setIsDeferred = use(DeferralContext);

  useEffect(() => {
    if (!isBusy) return;
    setIsDeferred?.(true);
    return () => setIsDeferred?.(false);
  }, [isBusy, setIsDeferred]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
