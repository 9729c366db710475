import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function QueueScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="QueueScreen" />}>{null}</Screen>;
}
