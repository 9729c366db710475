import type { Transport } from '@/services/transport';

export interface StandInContext {
  transport: Transport;
  /** True when `transport` is the in-memory fake server and no real server runs. */
  isDemo: boolean;
}
