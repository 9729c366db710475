import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function GuidelinesScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="GuidelinesScreen" />}>{null}</Screen>;
}
