import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorCode, ErrorResponse } from '../src/store/api';
import type { Connectivity } from '../src/types/dependencies';

/** A method and a path, in which `:name` matches any segment: `GET /bookings/:id`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: any;
}

interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type RequestHandler = (request: FakeRequest) => FakeResponse;

interface ErrorOptions {
  fieldErrors?: ErrorResponse['field_errors'];
  retryAfterSeconds?: number;
}

const unhandledRoutes: string[] = [];

// RTK Query turns the adapter's exception into a query error, which alone fails no test.
afterEach(() => {
  expect({ unhandledRoutes: unhandledRoutes.splice(0) }).toEqual({
    unhandledRoutes: [],
  });
});

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  { fieldErrors, retryAfterSeconds }: ErrorOptions = {},
): FakeResponse {
  return {
    status,
    data: { code, message: code, field_errors: fieldErrors },
    headers: retryAfterSeconds
      ? { 'retry-after': String(retryAfterSeconds) }
      : {},
  };
}

function matchesRoute(route: Route, { method, path }: FakeRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(
    `${method} ${path}`,
  );
}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** The API and the network of one phone. The newest setting for a route applies. */
export class FakeServer {
  /** The requests that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];

  private handlers: { route: Route; handleRequest: RequestHandler }[] = [];
  private delays: { route: Route; delayMs: number }[] = [];
  private routesToDrop: Route[] = [];
  private networkListeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;
  private isReachable = true;

  setHandler(route: Route, handleRequest: RequestHandler) {
    this.handlers.unshift({ route, handleRequest });
  }

  setResponse(route: Route, data?: unknown) {
    this.setHandler(route, () => ({ data }));
  }

  /** Applies only while `route` has no other handler. */
  setDefaultResponse(route: Route, data?: unknown) {
    this.handlers.push({ route, handleRequest: () => ({ data }) });
  }

  setError(
    route: Route,
    status: number,
    code: ErrorCode,
    options?: ErrorOptions,
  ) {
    this.setHandler(route, () => buildErrorResponse(status, code, options));
  }

  /** The handler runs at once; its response arrives after `delayMs`, unless the request times out. */
  setDelay(route: Route, delayMs: number) {
    this.delays.unshift({ route, delayMs });
  }

  /** The handler runs, and then the connection fails. */
  dropNextResponse(route: Route) {
    this.routesToDrop.push(route);
  }

  /** Switches the phone's network, which `connectivity` reports. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  /** With `isReachable` false, requests fail although the phone reports a network. */
  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
  }

  getRequests(route: Route) {
    return this.requests.filter(request => matchesRoute(route, request));
  }

  readonly connectivity: Connectivity = {
    addListener: listener => {
      this.networkListeners.add(listener);
      listener(this.isOnline);
      return () => this.networkListeners.delete(listener);
    },
  };

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isOnline || !this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request: FakeRequest = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    const {
      status = 200,
      data = '',
      headers = {},
    } = this.handleRequest(request);
    // A copy, because the store freezes the response and a test may change its own object later.
    const response = {
      status,
      statusText: '',
      data: JSON.parse(JSON.stringify(data)),
      headers,
      config,
    };

    await this.simulateTransfer(request, config);
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    }
    return response;
  };

  private handleRequest(request: FakeRequest) {
    this.requests.push(request);
    const handler = this.handlers.find(({ route }) =>
      matchesRoute(route, request),
    );
    if (!handler) {
      const route = `${request.method} ${request.path}`;
      unhandledRoutes.push(route);
      throw new Error(`FakeServer has no handler for '${route}'.`);
    }
    return handler.handleRequest(request);
  }

  private async simulateTransfer(
    request: FakeRequest,
    config: InternalAxiosRequestConfig,
  ) {
    const dropIndex = this.routesToDrop.findIndex(route =>
      matchesRoute(route, request),
    );
    if (dropIndex !== -1) {
      this.routesToDrop.splice(dropIndex, 1);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { delayMs = 0 } =
      this.delays.find(({ route }) => matchesRoute(route, request)) ?? {};
    if (config.timeout && delayMs >= config.timeout) {
      await sleep(config.timeout);
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    }
    if (delayMs > 0) {
      await sleep(delayMs);
    }
  }
}
