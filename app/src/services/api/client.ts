import {
  ERROR_STATUS,
  IDEMPOTENCY_HEADER,
  REQUEST_TIMEOUT_MS,
  SERVER_TIME_HEADER,
} from '@topup/contract';
import type { ErrorBody } from '@topup/contract';
import axios from 'axios';
import type { AxiosResponse } from 'axios';
import { apiAddress } from '../apiAddress';
import { noteApiAnswer, noteApiSilence } from '../network';
import { noteServerTime } from '../serverClock';
import { ApiError } from './ApiError';

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  prefer?: string;
  body?: object;
  idempotencyKey?: string;
  /** Of a session other than the open one. */
  token?: string;
}

interface ApiSession {
  token: string;
  onRejected: () => void;
}

export interface Tagged<Data> {
  etag: string | undefined;
  data: Data;
}

const NOT_MODIFIED = 304;

let session: ApiSession | null = null;

/** From here on, replies to requests of the session before are dropped. */
export function setApiSession(next: ApiSession | null): void {
  session = next;
}

const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: () => true,
});

function refusalIn(body: unknown): ApiError {
  const error = (body as Partial<ErrorBody> | null)?.error;
  return error?.code && error.code in ERROR_STATUS
    ? new ApiError(error.code, error)
    : new ApiError('unreachable');
}

async function exchange<Answer>(
  { method, path, query, prefer, body, idempotencyKey, token }: ApiRequest,
  etag?: string
): Promise<AxiosResponse<Answer>> {
  const sentIn = token ? null : session;
  const bearer = token ?? sentIn?.token;
  const sentAtMs = Date.now();
  const response = await http
    .request<Answer>({
      baseURL: apiAddress,
      method,
      url: path,
      params: query,
      data: body,
      headers: {
        'Authorization': bearer && `Bearer ${bearer}`,
        'Content-Type': body ? 'application/json' : false,
        'If-None-Match': etag,
        'Prefer': prefer,
        [IDEMPOTENCY_HEADER]: idempotencyKey,
      },
    })
    // An axios error carries the request, PIN and token included.
    .catch(() => null);

  // A proxy or a Wi-Fi sign-in page answers too, but without our header.
  const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
  if (!response || typeof serverTime !== 'string') {
    noteApiSilence();
    throw new ApiError('unreachable');
  }
  noteApiAnswer(sentAtMs);
  noteServerTime(serverTime, sentAtMs);

  if (sentIn && sentIn !== session) throw new ApiError('session_invalid');
  if (response.status >= 400) {
    const refusal = refusalIn(response.data);
    if (refusal.code === 'session_invalid') sentIn?.onRejected();
    throw refusal;
  }
  return response;
}

/** Rejects only with an ApiError. */
export async function callApi<Answer = void>(
  request: ApiRequest
): Promise<Answer> {
  return (await exchange<Answer>(request)).data;
}

/** Gives `known` back, without downloading it again, while it is still current. */
export async function revalidate<Data>(
  request: ApiRequest,
  known: Tagged<Data> | undefined
): Promise<Tagged<Data>> {
  const response = await exchange<Data>(request, known?.etag);
  return known && response.status === NOT_MODIFIED
    ? known
    : { etag: response.headers.etag, data: response.data };
}
