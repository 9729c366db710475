import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function FeedScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="FeedScreen" />}>{null}</Screen>;
}
