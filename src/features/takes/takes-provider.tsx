import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useWriteQueue } from '@/api/use-api';
import { useSession } from '@/features/session/account-provider';
import { useServices } from '@/services/services';

import { DeletionSync } from './deletion-sync';
import { TakeStore } from './take-store';
import { TranscriptionJobs } from './transcription-jobs';
import { TakeStoreContext } from './use-takes';

export function TakesProvider({ children }: PropsWithChildren): ReactElement {
  const { userId } = useSession();
  const services = useServices();
  const writeQueue = useWriteQueue();
  const [store] = useState(() => new TakeStore({ userId, services, writeQueue }));

  useEffect(() => {
    store.open();
    return () => store.close();
  }, [store]);

  return (
    <TakeStoreContext value={store}>
      <TranscriptionJobs />
      <DeletionSync />
      {children}
    </TakeStoreContext>
  );
}
