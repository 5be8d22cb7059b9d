import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { MemoryServer } from './MemoryServer';
import type { MemoryRequest, MemoryResponse } from './routes';

/** Returns an axios adapter that sends every request to `server`, whatever its `baseURL`. */
export function createAxiosAdapter(server: MemoryServer): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = config.timeout ? setTimeout(abortRequest, config.timeout) : undefined;
    config.signal?.addEventListener?.('abort', abortRequest);
    const response = await server
      .handleRequest(readRequest(config, controller.signal))
      .finally(() => {
        clearTimeout(timer);
        config.signal?.removeEventListener?.('abort', abortRequest);
      });

    if (config.signal?.aborted) throw new CanceledError();
    if (controller.signal.aborted)
      throw new AxiosError(
        `timeout of ${config.timeout}ms exceeded`,
        AxiosError.ECONNABORTED,
        config,
      );
    if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return settleResponse(config, response);
  };
}

function readRequest(config: InternalAxiosRequestConfig, signal: AbortSignal): MemoryRequest {
  const url = new URL(axios.getUri({ url: config.url, params: config.params }), 'http://localhost');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    authorization: config.headers.get('Authorization')?.toString(),
    signal,
    ...decodeBody(config.data),
  };
}

function decodeBody(
  data: string | ArrayBuffer | undefined,
): Pick<MemoryRequest, 'body' | 'bodyByteCount'> {
  if (!data) return { bodyByteCount: 0 };
  if (typeof data !== 'string')
    return { body: new Uint8Array(data), bodyByteCount: data.byteLength };
  return { body: JSON.parse(data), bodyByteCount: new TextEncoder().encode(data).length };
}

/** Serializes `body`, so that the client shares no object with the server. */
function encodeBody(body: unknown, { responseType }: InternalAxiosRequestConfig): unknown {
  if (body instanceof Uint8Array) return body.slice().buffer;
  const text = JSON.stringify(body) ?? '';
  return responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;
}

/** Returns the response, or throws the error that axios gives for its status. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, body }: MemoryResponse,
): AxiosResponse {
  const response = { config, status, statusText: '', headers: {}, data: encodeBody(body, config) };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}
