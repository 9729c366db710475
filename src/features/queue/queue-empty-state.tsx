import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import type { QueueFilter } from '@/features/posts/queue-queries';

const openFeed = () => router.navigate('/');
const showFilter = (filter: QueueFilter) => router.setParams({ filter });

const EMPTY_STATES = {
  all: { icon: Clapperboard, onPress: openFeed },
  drafts: { icon: PencilLine, onPress: openFeed },
  scheduled: { icon: CalendarClock, onPress: () => showFilter('drafts') },
  posted: { icon: Send, onPress: () => showFilter('scheduled') },
  failed: { icon: CircleCheck, onPress: () => showFilter('all') },
};

export function QueueEmptyState({ filter }: { filter: QueueFilter }): ReactElement {
  const { t } = useTranslation('queue');
  const { icon, onPress } = EMPTY_STATES[filter];
  return (
    <EmptyState
      icon={icon}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      action={{ label: t(`empty.${filter}.action`), onPress }}
    />
  );
}
