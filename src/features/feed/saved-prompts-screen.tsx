import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function SavedPromptsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SavedPromptsScreen" />}>{null}</Screen>;
}
