import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function ChannelsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ChannelsScreen" />}>{null}</Screen>;
}
