import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { useLegalLinks } from './use-legal-links';
import type { PurchaseFlow } from './use-purchase-flow';

export function PaywallLinks({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation('subscription');
  const { openTerms, openPrivacy } = useLegalLinks();
  const restoreLabel =
    flow.activeAction === 'restore' ? t('paywall.restoring') : t('paywall.restore');

  return (
    <View style={styles.row}>
      <FooterLink
        label={restoreLabel}
        disabled={flow.activeAction !== null}
        onPress={flow.restore}
      />
      <FooterLink role="link" label={t('paywall.termsLink')} onPress={openTerms} />
      <FooterLink role="link" label={t('paywall.privacyLink')} onPress={openPrivacy} />
    </View>
  );
}

interface FooterLinkProps {
  label: string;
  role?: 'link';
  disabled?: boolean;
  onPress(): void;
}

function FooterLink({ label, role, disabled, onPress }: FooterLinkProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}>
      <Text variant="footnoteStrong" color={disabled ? 'textSecondary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and overlap the footer's padding.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
