import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function ReminderScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ReminderScreen" />}>{null}</Screen>;
}
