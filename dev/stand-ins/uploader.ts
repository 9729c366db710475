import type { Uploader } from '@/services/uploader';

import type { StandInContext } from './stand-in-context';

export function createUploaderStandIn(_context: StandInContext): Uploader {
  return {};
}
