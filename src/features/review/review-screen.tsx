import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditGuard } from '@/features/posts/edit-guard';
import { useSchedulePreload } from '@/features/schedule/use-schedule-preload';
import { useFileUri } from '@/features/takes/use-file-uri';
import { useAreTakesLoaded, useLocalTake } from '@/features/takes/use-takes';

import { RemoteTake } from './remote-take';
import { ReviewSkeleton } from './review-skeleton';
import { TakeEditor } from './take-editor';

export function ReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const areTakesLoaded = useAreTakesLoaded();
  const take = useLocalTake(id);
  const uri = useFileUri(take?.videoPath ?? null);
  useSchedulePreload();

  if (areTakesLoaded && !take) return <RemoteTake id={id} />;
  if (!take || !uri) return <ReviewSkeleton />;
  return (
    <>
      <TakeEditor key={id} take={take} uri={uri} />
      <EditGuard takeId={id} />
    </>
  );
}
