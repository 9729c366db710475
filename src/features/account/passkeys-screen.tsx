import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function PasskeysScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="PasskeysScreen" />}>{null}</Screen>;
}
