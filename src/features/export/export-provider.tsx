import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AccountClientContext } from '@/api/use-api';
import { useSession } from '@/features/session/account-provider';
import { useTakeStore } from '@/features/takes/use-takes';
import { useServices } from '@/services/services';
import { useKeepAwake } from '@/utils/use-keep-awake';
import { useRequiredContext } from '@/utils/use-required-context';

import { TakeExporter } from './take-exporter';
import { needsForeground } from './upload-job';
import { UploadQueue } from './upload-queue';
import { ExportContext } from './use-export';

/** Runs the account's upload queue for as long as the account is signed in. */
export function ExportProvider({ children }: PropsWithChildren): ReactElement {
  const { userId } = useSession();
  const services = useServices();
  const client = useRequiredContext(AccountClientContext, 'AccountClientContext');
  const takeStore = useTakeStore();
  const [value] = useState(() => {
    const exporter = new TakeExporter(services);
    return { exporter, queue: new UploadQueue({ userId, client, services, takeStore, exporter }) };
  });
  const { queue } = value;

  useEffect(() => {
    queue.open();
    return () => queue.close();
  }, [queue]);

  useKeepAwake(
    useStore(queue.state, (jobs) =>
      Object.values(jobs).some(({ stage }) => needsForeground(stage)),
    ),
  );

  return <ExportContext value={value}>{children}</ExportContext>;
}
