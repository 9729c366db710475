import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function TopicsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="TopicsScreen" />}>{null}</Screen>;
}
