import type { AxiosAdapter } from 'axios';

export interface EventListener {
  /** The socket is open. Events sent while it was closed are lost. */
  onConnect(): void;
  onChange(resource: string): void;
  onSignOut(): void;
}

/** The connection to the Daytake server. */
export interface Transport {
  baseUrl: string;
  adapter: AxiosAdapter;
  subscribeToEvents(token: string, listener: EventListener): () => void;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
