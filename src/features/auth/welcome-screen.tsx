import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function WelcomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="WelcomeScreen" />}>{null}</Screen>;
}
