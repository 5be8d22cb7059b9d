import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';

import { settleResponse } from '../memoryServer';

export const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicateRequest',
  /** The client gives up, and the request reaches the server at `releaseMessages`. */
  'delayedRequest',
  /** The request takes effect, and its response arrives at `releaseMessages`. */
  'delayedResponse',
  'serviceUnavailable',
  /** A 504 after the request has taken effect. */
  'gatewayTimeout',
  'rateLimited',
  /** A 200 with a web page. */
  'captivePortal',
  /** A pull gets one row, so that other changes and faults can fall between its pages. */
  'shortPage',
] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** The connection of one device. It holds a waiting pull itself, so that no run waits for a timer. */
export class FaultyLink {
  isOffline = false;
  /** Each request takes the first item. Null lets it pass. */
  queuedFaults: (NetworkFault | null)[] = [];
  /** The requests that the server is handling. */
  readonly activeRequests = new Set<Promise<unknown>>();
  private readonly heldMessages: (() => void)[] = [];

  constructor(private readonly serverAdapter: AxiosAdapter) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (config.params?.timeoutSeconds) await this.waitForRelease(config);
    const fault = this.isOffline ? 'lostRequest' : this.queuedFaults.shift();
    return fault ? this.applyFault(fault, config) : this.forwardRequest(config);
  };

  releaseMessages(): void {
    this.heldMessages.splice(0).forEach((release) => release());
  }

  clearFaults(): void {
    this.isOffline = false;
    this.queuedFaults = [];
    this.releaseMessages();
  }

  private async applyFault(fault: NetworkFault, config: RequestConfig): Promise<AxiosResponse> {
    const deliverRequest = () => Promise.allSettled([this.forwardRequest(config)]);
    switch (fault) {
      case 'lostRequest':
        throw createNetworkError(config);
      case 'lostResponse':
        await deliverRequest();
        throw createNetworkError(config);
      case 'duplicateRequest':
        void deliverRequest();
        return this.forwardRequest(config);
      case 'delayedRequest':
        this.heldMessages.push(() => void deliverRequest());
        throw createNetworkError(config);
      case 'delayedResponse':
        return this.forwardRequest(config).finally(() => this.waitForRelease(config));
      case 'serviceUnavailable':
        return settleResponse(config, { status: 503 });
      case 'gatewayTimeout':
        await deliverRequest();
        return settleResponse(config, { status: 504 });
      case 'rateLimited':
        return settleResponse(config, { status: 429 });
      case 'captivePortal':
        return settleResponse(config, { status: 200, body: '<html></html>' });
      case 'shortPage':
        return this.forwardRequest(config, 1).finally(() => this.waitForRelease(config));
    }
  }

  /** A request that has left the device takes effect even if the device aborts it. */
  private forwardRequest(config: RequestConfig, pageSize?: number): Promise<AxiosResponse> {
    const params = config.params && { since: config.params.since, pageSize };
    const request = this.serverAdapter({ ...config, params, signal: undefined, proxy: false });
    this.activeRequests.add(request);
    return request.finally(() => this.activeRequests.delete(request));
  }

  /** A request without a signal is not held: its caller could not stop. */
  private waitForRelease({ signal }: RequestConfig): Promise<void> {
    if (!signal) return Promise.resolve();
    if (signal.aborted) return Promise.reject(new CanceledError());
    return new Promise((resolve, reject) => {
      const cancelRequest = () => reject(new CanceledError());
      signal.addEventListener?.('abort', cancelRequest);
      this.heldMessages.push(() => {
        signal.removeEventListener?.('abort', cancelRequest);
        resolve();
      });
    });
  }
}

function createNetworkError(config: RequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}
