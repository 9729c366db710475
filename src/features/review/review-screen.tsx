import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function ReviewScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ReviewScreen" />}>{null}</Screen>;
}
