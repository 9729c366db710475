import Constants from 'expo-constants';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { LargeHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { usePasskeys } from '@/features/account/passkey-queries';
import { SignOutSheet } from '@/features/account/sign-out-sheet';
import { useBrandGuidelinesSummary } from '@/features/brand-check/guidelines-queries';
import { useChannels, useChannelSummary } from '@/features/channels/channel-queries';
import { TimezoneOffer } from '@/features/profile/timezone-offer';
import { useTopics } from '@/features/profile/topic-queries';
import { useReminderSummary } from '@/features/reminder/use-reminder-summary';
import { useLegalLinks } from '@/features/subscription/use-legal-links';
import { useSubscriptionSummary } from '@/features/subscription/use-subscription-summary';

import { ProfileCard } from './profile-card';

const CHANNEL_DOT_COLORS = {
  disconnected: undefined,
  connecting: undefined,
  connected: 'success',
  error: 'danger',
} as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen inTab header={<LargeHeader title={t('title')} />}>
      <OfflineBanner />
      <TimezoneOffer />
      <ProfileCard />
      <SectionLabel>{t('coachSection')}</SectionLabel>
      <CoachRows />
      <SectionLabel>{t('accountSection')}</SectionLabel>
      <AccountRows />
      <ListGroup>
        <ListRow
          icon={LogOut}
          label={t('signOut')}
          trailing={null}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          icon={Trash2}
          label={t('deleteAccount')}
          destructive
          trailing={null}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
      <AboutFooter />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

function CoachRows(): ReactElement {
  const { t } = useTranslation('settings');
  const topicCount = useTopics().data?.length;
  const guidelinesSummary = useBrandGuidelinesSummary();
  const reminderSummary = useReminderSummary();

  return (
    <ListGroup>
      <ListRow
        icon={Hash}
        label={t('topics')}
        value={topicCount?.toString()}
        onPress={() => router.push('/settings/topics')}
      />
      <ListRow
        icon={NotebookPen}
        label={t('experience')}
        onPress={() => router.push('/settings/experience')}
      />
      <ListRow
        icon={ShieldCheck}
        label={t('brandGuidelines')}
        value={guidelinesSummary}
        onPress={() => router.push('/settings/brand-guidelines')}
      />
      <ListRow
        icon={Bell}
        label={t('reminder')}
        value={reminderSummary}
        onPress={() => router.push('/settings/reminder')}
      />
    </ListGroup>
  );
}

function AccountRows(): ReactElement {
  const { t } = useTranslation('settings');
  const channelSummary = useChannelSummary();
  const channelState = useChannels().data?.[0]?.state;
  const subscriptionSummary = useSubscriptionSummary();
  const passkeyCount = usePasskeys().data?.length;

  return (
    <ListGroup>
      <ListRow
        icon={Share2}
        label={t('channels')}
        value={channelSummary}
        dotColor={channelState && CHANNEL_DOT_COLORS[channelState]}
        onPress={() => router.push('/settings/channels')}
      />
      <ListRow
        icon={CreditCard}
        label={t('subscription')}
        value={subscriptionSummary}
        onPress={() => router.push('/settings/subscription')}
      />
      <ListRow
        icon={KeyRound}
        label={t('passkeys')}
        value={passkeyCount ? String(passkeyCount) : undefined}
        onPress={() => router.push('/settings/passkeys')}
      />
    </ListGroup>
  );
}

function AboutFooter(): ReactElement {
  const { t } = useTranslation('settings');
  const { openTerms, openPrivacy } = useLegalLinks();

  return (
    <View>
      <View style={styles.links}>
        <Button label={t('terms')} variant="plain" compact onPress={openTerms} />
        <Button label={t('privacy')} variant="plain" compact onPress={openPrivacy} />
      </View>
      <Text variant="footnote" color="textSecondary" centered>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
});
