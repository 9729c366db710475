import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function CodeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CodeScreen" />}>{null}</Screen>;
}
