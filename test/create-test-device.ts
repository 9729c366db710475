import { SESSION_KEY } from '@/features/session/session-storage';
import type { ExternalLinks } from '@/services/external-links';
import type { SecureStore } from '@/services/secure-store';
import type { Services } from '@/services/services';
import { FakeServer, type FakeServerOptions } from '@dev/fake-server/fake-server';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';

import { createFakeBilling } from './fakes/billing';
import { createFakeCamera } from './fakes/camera';
import { createFakeCrashReporter } from './fakes/crash-reporter';
import { createFakeFileStore } from './fakes/file-store';
import { createFakeMediaSharing } from './fakes/media-sharing';
import { createFakeNotifier } from './fakes/notifier';
import { createFakePasskeys } from './fakes/passkeys';
import { createFakeUploader } from './fakes/uploader';
import { createFakeVideoEditor } from './fakes/video-editor';

export interface TestDevice {
  server: FakeServer;
  services: ReturnType<typeof createFakeServices>;
}

/** Returns a phone with fake services, signed in to an onboarded subscriber unless stated. */
export function createTestDevice({
  isSignedIn = true,
  ...serverOptions
}: FakeServerOptions & { isSignedIn?: boolean } = {}): TestDevice {
  const server = new FakeServer(serverOptions);
  const services = createFakeServices(server);
  if (isSignedIn) void services.secureStore.setItem(SESSION_KEY, JSON.stringify(FAKE_SESSION));
  return { server, services };
}

function createFakeServices({ transport }: FakeServer) {
  const fileStore = createFakeFileStore();
  return {
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    crashReporter: createFakeCrashReporter(),
    externalLinks: createFakeExternalLinks(),
    fileStore,
    mediaSharing: createFakeMediaSharing(),
    notifier: createFakeNotifier(),
    passkeys: createFakePasskeys(),
    secureStore: createFakeSecureStore(),
    transport,
    uploader: createFakeUploader(),
    videoEditor: createFakeVideoEditor(fileStore),
  } satisfies Services;
}

function createFakeExternalLinks(): jest.Mocked<ExternalLinks> {
  return {
    openSettings: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openPage: jest.fn().mockResolvedValue(undefined),
    openAuthSession: jest.fn().mockResolvedValue(null),
  };
}

function createFakeSecureStore(): SecureStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
