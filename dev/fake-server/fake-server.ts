import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { match } from 'path-to-regexp';

import type { EventListener, Transport } from '@/services/transport';

import { FakeError, type FakeRequest, type FakeRoute } from './fake-route';
import { FAKE_CHANNEL, type FakeState } from './fake-state';
import { createAccountRoutes } from './routes/account-routes';
import { createBillingRoutes } from './routes/billing-routes';
import { createBrandRoutes } from './routes/brand-routes';
import { createCoachRoutes } from './routes/coach-routes';
import { createPublishingRoutes } from './routes/publishing-routes';
import { createTakeRoutes } from './routes/take-routes';
import { createTranscriptionRoutes } from './routes/transcription-routes';

const ROUTE_FACTORIES = [
  createAccountRoutes,
  createBillingRoutes,
  createBrandRoutes,
  createCoachRoutes,
  createPublishingRoutes,
  createTakeRoutes,
  createTranscriptionRoutes,
];

export interface FakeServerOptions {
  isOnboarded?: boolean;
  isSubscribed?: boolean;
  latencyMs?: number;
}

/** An in-memory server with canned responses and no business rules. */
export class FakeServer {
  readonly state: FakeState;
  /** Every request that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];

  private readonly routes: FakeRoute[];
  private readonly latencyMs: number;
  private readonly eventListeners = new Set<EventListener>();
  private readonly connectivityListeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  readonly transport: Transport = {
    baseUrl: 'https://api.daytake.test',
    adapter: (config) => this.handleRequest(config),
    subscribeToEvents: (_token, listener) => {
      this.eventListeners.add(listener);
      return () => this.eventListeners.delete(listener);
    },
    subscribeToConnectivity: (listener) => {
      this.connectivityListeners.add(listener);
      listener(this.isOnline);
      return () => this.connectivityListeners.delete(listener);
    },
  };

  constructor({ isOnboarded = true, isSubscribed = true, latencyMs = 0 }: FakeServerOptions = {}) {
    const emitChange = (resource: string) =>
      this.eventListeners.forEach((listener) => listener.onChange(resource));
    this.state = {
      isOnboarded,
      isSubscribed,
      takes: new Map(),
      channel: FAKE_CHANNEL,
      posts: new Map(),
      emitChange,
    };
    this.routes = ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(this.state));
    this.latencyMs = latencyMs;
  }

  /** Gives `route` precedence over every earlier route. */
  override(route: FakeRoute): void {
    this.routes.unshift(route);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      // Serialised, so that the app never shares an object with the server's state.
      return { ...response, data: JSON.stringify(await this.dispatchRequest(config)) };
    } catch (error) {
      if (!(error instanceof FakeError)) throw error;
      const { status, code, message, fieldErrors } = error;
      const errorResponse = { ...response, status, data: { code, message, fieldErrors } };
      throw new AxiosError(message, undefined, config, null, status ? errorResponse : undefined);
    }
  }

  private dispatchRequest({
    method = 'get',
    url = '',
    params,
    data,
  }: InternalAxiosRequestConfig): unknown {
    if (!this.isOnline) throw new FakeError(0, 'network');
    for (const route of this.routes) {
      const result =
        route.method === method.toUpperCase() && match<Record<string, string>>(route.path)(url);
      if (!result) continue;
      const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
      const request = {
        method: route.method,
        path: url,
        params: result.params,
        query: params ?? {},
        body,
      };
      this.requests.push(request);
      return route.handle(request);
    }
    throw new FakeError(404, 'not_found', `No fake route matches ${method} ${url}.`);
  }
}
