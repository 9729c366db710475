import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function RecorderScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="RecorderScreen" />}>{null}</Screen>;
}
