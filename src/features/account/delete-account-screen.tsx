import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

export function DeleteAccountScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="DeleteAccountScreen" />}>{null}</Screen>;
}
