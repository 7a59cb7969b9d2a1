import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '../../src/api/client';

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  body: Record<string, unknown>;
  authorization?: string;
}

class ErrorReply {
  constructor(
    readonly status: number,
    readonly data: object,
    readonly headers: Record<string, string>,
  ) {}
}

export function createErrorReply(status: number, code: string, { headers = {}, ...fields } = {}) {
  return new ErrorReply(status, { code, message: code, ...fields }, headers);
}

/** The connection fails at once. */
export const NETWORK_FAILURE = Symbol('network failure');
/** The request runs into its timeout. */
export const NO_RESPONSE = Symbol('no response');

const replies = new Map<string, unknown>();
const requests: RecordedRequest[] = [];

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const request = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    authorization: config.headers.Authorization as string | undefined,
  };
  requests.push(request);
  const handler = replies.has(request.route)
    ? replies.get(request.route)
    : createErrorReply(404, 'not_found');
  const reply = await (typeof handler === 'function' ? handler(request) : handler);

  if (reply === NO_RESPONSE) await new Promise((resolve) => setTimeout(resolve, config.timeout));
  if (reply === NO_RESPONSE || reply === NETWORK_FAILURE) throw new AxiosError('Network Error');
  const response = { config, status: 200, statusText: '', headers: {}, data: reply };
  if (reply instanceof ErrorReply) {
    throw new AxiosError('Request failed', undefined, config, undefined, { ...response, ...reply });
  }
  return response;
}

export const fakeApi = {
  /** Answers `route`, such as "GET /me", with a body, an error reply or a function of the request. */
  setReply(route: string, reply: unknown) {
    replies.set(route, reply);
  },
  getRequests(route?: string) {
    return requests.filter((request) => !route || request.route === route);
  },
  reset() {
    replies.clear();
    requests.length = 0;
    httpClient.defaults.adapter = handleRequest;
  },
};
