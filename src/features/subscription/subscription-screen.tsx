import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function SubscriptionScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SubscriptionScreen" />}>{null}</Screen>;
}
