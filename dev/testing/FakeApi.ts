import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import {ApiError} from '@/api/ApiError';
import type {ErrorBody} from '@/api/generated';

import type {FakeNetwork} from '../fakes/network';

export interface RecordedRequest {
  /** The method and the actual path, such as `POST /sos/123/ack`. */
  route: string;
  query: unknown;
  body: unknown;
  authorization: unknown;
}

type Responder = (request: RecordedRequest) => unknown;

/**
 * Answers the real API client at the transport level. Routes are written as in the contract, such
 * as `POST /sos/{id}/ack`. A route without a response behaves like an unreachable server.
 */
export class FakeApi {
  /** The requests that arrived, in order. */
  readonly requests: RecordedRequest[] = [];
  private responders: {template: string; respond: Responder}[] = [];

  constructor(private network: FakeNetwork) {}

  /** `response` is a body, or a function that returns one or throws an ApiError. */
  respond(template: string, response: unknown = null) {
    const respond =
      typeof response === 'function' ? (response as Responder) : () => response;
    this.responders.unshift({template, respond});
  }

  refuse(template: string, status: number, body?: Partial<ErrorBody>) {
    this.respond(template, () => Promise.reject(new ApiError(status, body)));
  }

  /** The request arrives, but its response is lost. */
  dropResponse(template: string) {
    this.respond(template, () => Promise.reject(new AxiosError('no response')));
  }

  listRequests(template: string) {
    return this.requests.filter(({route}) => matchesTemplate(route, template));
  }

  adapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    if (!this.network.isOnline) {
      throw new AxiosError('the network is offline');
    }
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);
    const responder = this.responders.find(({template}) =>
      matchesTemplate(request.route, template),
    );
    if (!responder) {
      throw new AxiosError(`no response is set for ${request.route}`);
    }
    const data = await responder.respond(request);
    return {data, status: 200, statusText: 'OK', headers: {}, config};
  };
}

function matchesTemplate(route: string, template: string): boolean {
  return new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(route);
}
