import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function PostScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="PostScreen" />}>{null}</Screen>;
}
