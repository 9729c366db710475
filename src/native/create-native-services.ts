import { createHttpTransport } from '@/api/http-transport';
import type { Services } from '@/services/services';

import { createNativeBilling } from './billing';
import { createNativeCamera } from './camera';
import { createNativeCrashReporter } from './crash-reporter';
import { createNativeExternalLinks } from './external-links';
import { createNativeFileStore } from './file-store';
import { createNativeMediaSharing } from './media-sharing';
import { createNativeNotifier } from './notifier';
import { createNativePasskeys } from './passkeys';
import { createNativeSecureStore } from './secure-store';
import { createNativeUploader } from './uploader';
import { createNativeVideoEditor } from './video-editor';

export function createNativeServices(apiUrl: string): Services {
  return {
    billing: createNativeBilling(),
    camera: createNativeCamera(),
    crashReporter: createNativeCrashReporter(),
    externalLinks: createNativeExternalLinks(),
    fileStore: createNativeFileStore(),
    mediaSharing: createNativeMediaSharing(),
    notifier: createNativeNotifier(),
    passkeys: createNativePasskeys(),
    secureStore: createNativeSecureStore(),
    transport: createHttpTransport(apiUrl),
    uploader: createNativeUploader(),
    videoEditor: createNativeVideoEditor(),
  };
}
