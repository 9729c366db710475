import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function OnboardingScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="OnboardingScreen" />}>{null}</Screen>;
}
