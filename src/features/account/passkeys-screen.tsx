import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import type { Passkey } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { useServices } from '@/services/services';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/tokens';
import { dayjs } from '@/utils/dayjs';

import { useAddPasskey, usePasskeys, useRemovePasskey } from './passkey-queries';
import { getRegistrationErrorMessage } from './register-passkey';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { data: passkeys, error, isFetching, refetch } = usePasskeys();

  function renderContent(): ReactElement {
    if (passkeys?.length === 0)
      return (
        <EmptyState icon={KeyRound} title={t('passkeys.empty')} message={t('passkeys.intro')} />
      );
    if (passkeys) return <PasskeyList passkeys={passkeys} />;
    if (isFetching) return <Skeleton height={CONTROL_HEIGHT * 2} radius={RADIUS.card} />;
    return <ErrorState error={error} onRetry={refetch} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('passkeys.title')} />}
      footer={passkeys && <AddPasskeyButton />}>
      {renderContent()}
    </Screen>
  );
}

function AddPasskeyButton(): ReactElement {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const showToast = useShowToast();
  const { mutate, error, isPending } = useAddPasskey();

  function addPasskey(): void {
    mutate(undefined, {
      onSuccess: (passkey) => passkey && showToast({ message: t('passkeys.added') }),
    });
  }

  if (!passkeys.isSupported()) return <Banner icon={Info} message={t('passkeys.unsupported')} />;
  return (
    <>
      {error && (
        <Banner icon={CircleAlert} tone="error" message={getRegistrationErrorMessage(error)} />
      )}
      <Button label={t('passkeys.add')} loading={isPending} onPress={addPasskey} />
    </>
  );
}

function PasskeyList({ passkeys }: { passkeys: Passkey[] }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <Text color="textSecondary">{t('passkeys.intro')}</Text>
      <ListGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListGroup>
    </>
  );
}

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation('account');
  const showToast = useShowToast();
  const { mutateAsync, isPending } = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, createdAt, lastUsedAt } = passkey;
  const date = dayjs(lastUsedAt ?? createdAt).format('MMM D, YYYY');

  function removePasskey(): void {
    setIsConfirming(false);
    mutateAsync(passkey).then(
      () => showToast({ message: t('passkeys.removed') }),
      (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    );
  }

  return (
    <>
      <ListRow
        icon={KeyRound}
        label={name}
        description={t(lastUsedAt ? 'passkeys.lastUsedOn' : 'passkeys.addedOn', { date })}
        trailing={
          <IconButton
            icon={Trash2}
            label={t('passkeys.removeNamed', { name })}
            background="surfaceRaised"
            loading={isPending}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage', { name })}
        confirmLabel={t('passkeys.remove')}
        onConfirm={removePasskey}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
