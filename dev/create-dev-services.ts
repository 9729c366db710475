import { Platform } from 'react-native';

import { createHttpTransport } from '@/api/http-transport';
import type { Services } from '@/services/services';

import { loadDevSettings } from './dev-settings';
import { API_URL, IS_DEMO } from './environment';
import { seedDemoQueue } from './fake-server/demo-queue';
import { FakeServer } from './fake-server/fake-server';
import { createBillingStandIn } from './stand-ins/billing';
import { createCameraStandIn } from './stand-ins/camera';
import { createCrashReporterStandIn } from './stand-ins/crash-reporter';
import { createExternalLinksStandIn } from './stand-ins/external-links';
import { createFileStoreStandIn } from './stand-ins/file-store';
import { createMediaSharingStandIn } from './stand-ins/media-sharing';
import { createNotifierStandIn } from './stand-ins/notifier';
import { addOfflineSwitch } from './stand-ins/offline-switch';
import { createPasskeysStandIn } from './stand-ins/passkeys';
import { createSecureStoreStandIn } from './stand-ins/secure-store';
import { createUploaderStandIn } from './stand-ins/uploader';
import { createVideoEditorStandIn } from './stand-ins/video-editor';

const DEMO_LATENCY_MS = 150;

/** A phone gets the native services with the fake store; a browser gets a stand-in for each. */
export async function createDevServices(): Promise<Services> {
  await loadDevSettings();
  const transport = addOfflineSwitch(
    IS_DEMO ? createDemoServer().transport : createHttpTransport(API_URL),
  );
  const context = { transport, isDemo: IS_DEMO };
  const billing = createBillingStandIn(context);

  if (Platform.OS !== 'web') {
    // Imported at run time, because the native libraries throw when a browser evaluates them.
    const { createNativeServices } = await import('./native-services');
    return { ...createNativeServices(API_URL), transport, billing };
  }

  return {
    billing,
    camera: createCameraStandIn(),
    crashReporter: createCrashReporterStandIn(context),
    externalLinks: createExternalLinksStandIn(),
    fileStore: createFileStoreStandIn(),
    mediaSharing: createMediaSharingStandIn(),
    notifier: createNotifierStandIn(),
    passkeys: createPasskeysStandIn(context),
    secureStore: createSecureStoreStandIn(),
    transport,
    uploader: createUploaderStandIn(context),
    videoEditor: createVideoEditorStandIn(context),
  };
}

function createDemoServer(): FakeServer {
  const server = new FakeServer({ latencyMs: DEMO_LATENCY_MS });
  seedDemoQueue(server.state);
  return server;
}
