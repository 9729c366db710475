import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePreventRemove } from 'expo-router/react-navigation';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAccountStorageKey } from '@/api/cache-persistence';
import type { Session } from '@/api/generated/types.gen';
import { createHttpClient } from '@/api/http-client';
import { AccentGlow } from '@/components/accent-glow';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { getRegistrationErrorMessage, registerPasskey } from '@/features/account/register-passkey';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/tokens';

import { useSignInMutation } from './use-sign-in-mutation';

/** Resolves to true the first time that it is called for `userId` on this phone. */
export async function claimPasskeyOffer(userId: string): Promise<boolean> {
  const key = getAccountStorageKey(userId, 'passkey-offered');
  if (await AsyncStorage.getItem(key)) return false;
  await AsyncStorage.setItem(key, 'true');
  return true;
}

export function PasskeyOffer({
  session,
  onDone,
}: {
  session: Session;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const { passkeys, transport } = useServices();
  const showToast = useShowToast();

  // Back declines the offer: the creator is already signed in.
  usePreventRemove(true, onDone);

  const { mutate, error, isPending } = useSignInMutation({
    mutationFn: () => registerPasskey(createHttpClient(transport, session), passkeys),
    onSuccess: (passkey) => {
      if (!passkey) return;
      showToast({ message: t('account:passkeys.added') });
      onDone();
    },
  });

  return (
    <Screen
      backdrop={<AccentGlow />}
      contentStyle={styles.content}
      footer={
        <>
          {error && (
            <Banner icon={CircleAlert} tone="error" message={getRegistrationErrorMessage(error)} />
          )}
          <Button label={t('account:passkeys.add')} loading={isPending} onPress={mutate} />
          <Button label={t('passkeyOffer.decline')} variant="plain" onPress={onDone} />
        </>
      }>
      <IconTile icon={KeyRound} size={96} />
      <Text role="heading" variant="title" centered style={styles.title}>
        {t('passkeyOffer.title')}
      </Text>
      <Text variant="callout" color="textSecondary" centered style={styles.message}>
        {t('passkeyOffer.message')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.md },
  message: { maxWidth: 320 },
});
