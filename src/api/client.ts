import { create } from 'axios';

import { useSessionStore } from '../store/session';
import { ApiError, convertToApiError } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];
type Json<T> = { content: { 'application/json': T } };
type Arguments<Operation> = (Operation extends { parameters: infer P } ? P : never) &
  (Operation extends { requestBody?: never }
    ? { body?: never }
    : Operation extends { requestBody?: Json<infer Body> }
      ? { body: Body }
      : never);
type Result<Operation> = Operation extends {
  responses: { 201: Json<infer T> } | { 200: Json<infer T> } | { 202: Json<infer T> };
}
  ? T
  : void;

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  timeout?: number;
  /** Replaces the current session's token. */
  token?: string;
}

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let onSessionError: (error: ApiError) => void = () => {};

/** `handleSessionError` receives each error of a request that the current session sent. */
export function configureClient(
  apiUrl: string,
  handleSessionError: (error: ApiError) => void,
): void {
  httpClient.defaults.baseURL = apiUrl;
  onSessionError = handleSessionError;
}

/** Calls an operation of openapi.json, and rejects only with an ApiError. */
export async function sendRequest<M extends Method, P extends PathOf<M>>(
  method: M,
  pathTemplate: P,
  options: Arguments<paths[P][M]> & RequestOptions,
): Promise<Result<paths[P][M]>> {
  const { session } = useSessionStore.getState();
  const {
    path = {},
    query,
    body,
    signal,
    timeout,
    token = session?.token,
  }: RequestOptions = options;
  const outcome = await httpClient
    .request<Result<paths[P][M]>>({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path[name] ?? '')),
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}` },
      signal,
      timeout,
    })
    .catch(convertToApiError);

  // Phones are shared, so a response must not outlive the session that requested it.
  if (useSessionStore.getState().session !== session) {
    throw new ApiError('session_ended', `The session ended during ${method} ${pathTemplate}`);
  }
  if (outcome instanceof ApiError) {
    if (session) onSessionError(outcome);
    throw outcome;
  }
  return outcome.data;
}
