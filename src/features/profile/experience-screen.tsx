import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function ExperienceScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ExperienceScreen" />}>{null}</Screen>;
}
