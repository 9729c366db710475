import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function SettingsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SettingsScreen" />}>{null}</Screen>;
}
