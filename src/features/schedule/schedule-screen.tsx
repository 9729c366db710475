import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function ScheduleScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ScheduleScreen" />}>{null}</Screen>;
}
