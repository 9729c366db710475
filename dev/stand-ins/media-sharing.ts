import type { MediaSharing } from '@/services/media-sharing';

import type { StandInContext } from './stand-in-context';

export function createMediaSharingStandIn(_context: StandInContext): MediaSharing {
  return {};
}
