import { useMutation } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useSession } from '@/features/session/account-provider';
import { useSessionState } from '@/features/session/session-provider';
import { useEntitlement } from '@/features/subscription/subscription-provider';
import { useManageSubscription } from '@/features/subscription/use-manage-subscription';
import { useServices } from '@/services/services';

import { deleteAccount } from './account-deletion';

const DELETED_ITEMS = [
  { name: 'profile', icon: UserRound },
  { name: 'takes', icon: Video },
  { name: 'posts', icon: CalendarX },
  { name: 'access', icon: Unlink },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { transport } = useServices();
  const session = useSession();
  const { setSession } = useSessionState();
  const hasPurchased = Boolean(useEntitlement().entitlement?.store);
  const manageSubscription = useManageSubscription();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, error, isPending } = useMutation({
    mutationFn: async () => {
      await deleteAccount(transport, session);
      await setSession(null);
    },
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    mutate();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <>
          {error && <Banner icon={CircleAlert} tone="error" message={getErrorMessage(error)} />}
          <Button
            label={t('deletion.action')}
            variant="destructive"
            loading={isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <Text role="heading" variant="heading">
        {t('deletion.heading')}
      </Text>
      <Banner
        icon={CreditCard}
        tone="warning"
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscriptionMessage')}
      />
      {hasPurchased && (
        <Button
          label={t('deletion.manageSubscription')}
          variant="link"
          compact
          onPress={manageSubscription}
        />
      )}
      <Text color="textSecondary">{t('deletion.intro', { email: session.email })}</Text>
      <ListGroup>
        {DELETED_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`deletion.${name}`)}
            description={t(`deletion.${name}Detail`)}
          />
        ))}
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
