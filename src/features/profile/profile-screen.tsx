import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function ProfileScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ProfileScreen" />}>{null}</Screen>;
}
