import { createContext } from 'react';

import { useRequiredContext } from '@/utils/use-required-context';

import type { BillingStore } from './billing';
import type { Camera } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { ExternalLinks } from './external-links';
import type { FileStore } from './file-store';
import type { MediaSharing } from './media-sharing';
import type { Notifier } from './notifier';
import type { Passkeys } from './passkeys';
import type { SecureStore } from './secure-store';
import type { Transport } from './transport';
import type { Uploader } from './uploader';
import type { VideoEditor } from './video-editor';

/** Everything that the app needs from the device. An entry point hands it to `Root`. */
export interface Services {
  billing: BillingStore;
  camera: Camera;
  crashReporter: CrashReporter;
  externalLinks: ExternalLinks;
  fileStore: FileStore;
  mediaSharing: MediaSharing;
  notifier: Notifier;
  passkeys: Passkeys;
  secureStore: SecureStore;
  transport: Transport;
  uploader: Uploader;
  videoEditor: VideoEditor;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
