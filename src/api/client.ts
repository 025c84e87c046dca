import axios, {type AxiosRequestConfig} from 'axios';

import type {Services} from '@/services/Services';
import {computeBackoffMs} from '@/utils/backoff';

import {type ApiError, toApiError} from './ApiError';
import type {ApiMethod, Method} from './operationTypes';

export const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const MAX_RETRY_COUNT = 2;

export type ApiClient = {[M in Method]: ApiMethod<M>};

interface RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

export interface Credentials {
  getToken(): string;
  onRejected(): void;
}

/** Usage: `api.post('/sos/{id}/ack', {path: {id}})`. Every failure is an ApiError. */
export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  credentials?: Credentials,
): ApiClient {
  const http = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  if (credentials) {
    http.interceptors.request.use(config => {
      config.headers.Authorization = `Bearer ${credentials.getToken()}`;
      return config;
    });
  }

  async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return (await http.request(config)).data;
      } catch (cause) {
        const error = toApiError(cause);
        if (error.code === 'invalid_session') {
          credentials?.onRejected();
        }
        if (retryCount === MAX_RETRY_COUNT || !canRetry(config, error)) {
          throw error;
        }
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, computeBackoffMs(retryCount)),
      );
    }
  }

  const bindMethod = <M extends Method>(method: M) =>
    ((template: string, options?: RequestOptions) =>
      sendRequest(buildConfig(method, template, options))) as ApiMethod<M>;

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

// A repeated POST could act twice. Those that carry a client ID are retried by the outbox.
function canRetry(config: AxiosRequestConfig, error: ApiError): boolean {
  const isTransient = error.status === null || error.status >= 502;
  return isTransient && config.method !== 'post' && !config.signal?.aborted;
}

function buildConfig(
  method: Method,
  template: string,
  {path = {}, query, body, signal}: RequestOptions = {},
): AxiosRequestConfig {
  return {
    method,
    url: template.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(String(path[name])),
    ),
    params: query,
    data: body,
    signal,
    ...(body instanceof FormData && {
      timeout: UPLOAD_TIMEOUT_MS,
      headers: {'Content-Type': 'multipart/form-data'},
    }),
  };
}
