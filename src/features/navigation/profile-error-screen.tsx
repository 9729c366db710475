import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { SignOutSheet } from '@/features/account/sign-out-sheet';

/** Without a profile there is no Settings screen, so this one offers to sign out. */
export function ProfileErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation('account');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <Screen
        footer={
          <Button
            variant="plain"
            label={t('signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
        }>
        <ErrorState error={error} onRetry={onRetry} />
      </Screen>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
