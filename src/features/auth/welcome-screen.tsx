import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isApiError } from '@/api/api-error';
import { usePublicApi } from '@/api/use-api';
import { AccentGlow } from '@/components/accent-glow';
import { Button } from '@/components/button';
import { CreatorCards } from '@/components/creator-cards';
import { FormTextField } from '@/components/form-text-field';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { useSessionState } from '@/features/session/session-provider';
import { SampleCaption } from '@/features/subscription/sample-caption';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/tokens';
import { useLayoutSize } from '@/utils/use-layout-size';

import { requestCode, verifyPasskey } from './sign-in';
import { emailSchema } from './sign-in-input';
import { useSignInMutation } from './use-sign-in-mutation';

const MAX_HERO_HEIGHT = 280;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { passkeys } = useServices();
  const [heroSize, handleHeroLayout] = useLayoutSize();

  return (
    <Screen
      backdrop={<AccentGlow />}
      contentStyle={styles.content}
      footer={
        <>
          <EmailForm />
          {passkeys.isSupported() && <PasskeyButton />}
        </>
      }>
      <Logo />
      <View style={styles.hero} onLayout={handleHeroLayout}>
        <View style={styles.cards}>
          <CreatorCards height={Math.min(heroSize.height, MAX_HERO_HEIGHT)}>
            <SampleCaption />
          </CreatorCards>
        </View>
      </View>
      <Text role="heading" variant="title" centered>
        {t('welcome.title')}
      </Text>
      <Text variant="callout" color="textSecondary" centered style={styles.message}>
        {t('welcome.message')}
      </Text>
    </Screen>
  );
}

function EmailForm(): ReactElement {
  const { t } = useTranslation('auth');
  const api = usePublicApi();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const { isSubmitting } = formState;

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      await requestCode(api, email);
      router.navigate({ pathname: '/sign-in/code', params: { email } });
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('welcome.email')}
        hideLabel
        placeholder={t('welcome.emailPlaceholder')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => isSubmitting || submitEmail()}
      />
      <Button label={t('welcome.requestCode')} loading={isSubmitting} onPress={submitEmail} />
    </>
  );
}

function PasskeyButton(): ReactElement {
  const { t } = useTranslation('auth');
  const api = usePublicApi();
  const { passkeys } = useServices();
  const showToast = useShowToast();
  const { setSession } = useSessionState();

  const { mutate, isPending } = useSignInMutation({
    mutationFn: async () => {
      const session = await verifyPasskey(api, passkeys);
      if (session) await setSession(session);
    },
    onError: (error) =>
      showToast({
        tone: 'error',
        message: isApiError(error) ? error.message : t('welcome.passkeyFailed'),
      }),
  });

  return (
    <Button
      label={t('welcome.usePasskey')}
      variant="plain"
      icon={KeyRound}
      loading={isPending}
      onPress={mutate}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  hero: { flex: 1, minHeight: 110, marginVertical: SPACING.sm },
  // Out of the flow, so that the cards' height does not change the measured area.
  cards: { position: 'absolute', inset: 0, justifyContent: 'center' },
  message: { alignSelf: 'center', maxWidth: 320 },
});
