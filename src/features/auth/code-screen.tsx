import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isApiError } from '@/api/api-error';
import type { Session } from '@/api/generated/types.gen';
import { usePublicApi } from '@/api/use-api';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { useSessionState } from '@/features/session/session-provider';
import { saveSession } from '@/features/session/session-storage';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/tokens';
import { formatDuration } from '@/utils/format-duration';
import { useNow } from '@/utils/use-now';

import { CodeField } from './code-field';
import { claimPasskeyOffer, PasskeyOffer } from './passkey-offer';
import { requestCode, verifyCode } from './sign-in';
import { CODE_LENGTH } from './sign-in-input';
import { useSignInMutation } from './use-sign-in-mutation';

const RESEND_DELAY_MS = 30_000;

export function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  const { passkeys, secureStore } = useServices();
  const { setSession } = useSessionState();
  const [verifiedSession, setVerifiedSession] = useState<Session | null>(null);

  async function handleVerified(session: Session): Promise<void> {
    const shouldOfferPasskey = passkeys.isSupported() && (await claimPasskeyOffer(session.userId));
    if (!shouldOfferPasskey) return setSession(session);
    // The code is used up, so the session must survive an exit during the offer.
    await saveSession(secureStore, session);
    setVerifiedSession(session);
  }

  if (!email) return <Redirect href="/sign-in" />;
  if (verifiedSession)
    return <PasskeyOffer session={verifiedSession} onDone={() => setSession(verifiedSession)} />;
  return <CodeForm email={email} onVerified={handleVerified} />;
}

function CodeForm({
  email,
  onVerified,
}: {
  email: string;
  onVerified(session: Session): Promise<void>;
}): ReactElement {
  const { t } = useTranslation('auth');
  const api = usePublicApi();
  const [code, setCode] = useState('');

  const { mutate, reset, error, isPending } = useSignInMutation({
    mutationFn: async (fullCode: string) =>
      onVerified(await verifyCode(api, { email, code: fullCode })),
    onError: (failure) => isApiError(failure, 'invalid_code') && setCode(''),
  });

  function changeCode(nextCode: string): void {
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) mutate(nextCode);
    else reset();
  }

  function clearForm(): void {
    setCode('');
    reset();
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('code.submit')}
          loading={isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => mutate(code)}
        />
      }>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('code.title')}
        </Text>
        <Text variant="callout" color="textSecondary">
          {t('code.message')}
          {'\n'}
          <Text variant="headline">{email}</Text>
        </Text>
      </View>
      <CodeField
        code={code}
        error={error ? getErrorMessage(error) : undefined}
        onChange={changeCode}
      />
      <ResendButton email={email} onResent={clearForm} />
    </Screen>
  );
}

function ResendButton({ email, onResent }: { email: string; onResent(): void }): ReactElement {
  const { t } = useTranslation('auth');
  const api = usePublicApi();
  const showToast = useShowToast();
  const nowMs = useNow(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingMs = Math.round((sentAtMs + RESEND_DELAY_MS - nowMs) / 1000) * 1000;

  const { mutate, isPending } = useSignInMutation({
    mutationFn: () => requestCode(api, email),
    onSuccess: () => {
      setSentAtMs(nowMs);
      onResent();
      showToast({ message: t('code.resent') });
    },
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });

  return (
    <Button
      label={
        remainingMs > 0
          ? t('code.resendIn', { time: formatDuration(remainingMs) })
          : t('code.resend')
      }
      variant="secondary"
      compact
      disabled={remainingMs > 0}
      loading={isPending}
      onPress={mutate}
      style={styles.resend}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.md },
  resend: { alignSelf: 'flex-start', minWidth: 170, marginTop: SPACING.xs },
});
