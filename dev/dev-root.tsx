import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Root } from '@/root';
import { ServicesContext } from '@/services/services';

import { createDevServices } from './create-dev-services';
import { PreviewFrame } from './preview-frame';

const servicesPromise = createDevServices();

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

function DevApp(): ReactElement {
  const services = use(servicesPromise);
  const app = <Root services={services} />;
  if (Platform.OS !== 'web') return app;
  return (
    <ServicesContext value={services}>
      <PreviewFrame>{app}</PreviewFrame>
    </ServicesContext>
  );
}
