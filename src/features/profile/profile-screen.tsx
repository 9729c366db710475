import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useSession } from '@/features/session/account-provider';

import { EditorScreen } from './editor-screen';
import { IdentityFields } from './profile-fields';
import { useEditableProfile, useProfile } from './profile-queries';
import { identitySchema } from './profile-schema';
import { TimezoneOffer } from './timezone-offer';
import { getTimezoneCity } from './timezones';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { email } = useSession();
  const { timezone } = useProfile();
  const { displayName, niche } = useEditableProfile();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: { displayName, niche },
  });

  return (
    <EditorScreen title={t('title')} form={form}>
      <IdentityFields form={form} />
      <ListGroup>
        <ListRow icon={Mail} label={t('signedInAs')} description={email} />
        <ListRow
          icon={Globe}
          label={t('timezone.title')}
          value={getTimezoneCity(timezone)}
          onPress={() => router.push('/settings/timezone')}
        />
      </ListGroup>
      <Text variant="footnote" color="textSecondary">
        {t('timezone.hint')}
      </Text>
      <TimezoneOffer />
    </EditorScreen>
  );
}
