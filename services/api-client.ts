import { router } from 'expo-router';
import createClient from 'openapi-fetch';
import { API_URL } from '@/constants/api-url';
import { useSessionStore } from '@/store/session-store';
import type { ErrorResponse, paths } from '@/types/api';
import { ApiError } from './api-error';
import { endSession } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
const BINARY_REQUEST_TIMEOUT_MS = 120_000;

function createFetchWithTimeout(timeoutMs: number) {
  return (request: Request) =>
    fetch(request, { signal: AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]) });
}

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

async function readApiError(response: Response): Promise<ApiError> {
  // A response that is not JSON comes from a proxy in front of the API.
  if (!response.headers.get('Content-Type')?.includes('application/json')) {
    return new ApiError('service_unavailable', `Status ${response.status} without a JSON body`);
  }
  const { code, message }: ErrorResponse = await response.json();
  return new ApiError(code, message);
}

/** Rejects with an ApiError unless the status is 2xx. A HEAD response has no error body, so it resolves. */
export const api = createClient<paths>({
  baseUrl: API_URL,
  fetch: createFetchWithTimeout(REQUEST_TIMEOUT_MS),
});

api.use({
  onRequest({ request }) {
    const authorization = getAuthorizationHeader();
    if (authorization) request.headers.set('Authorization', authorization);
  },
  async onResponse({ request, response }) {
    const hasCurrentToken = request.headers.get('Authorization') === getAuthorizationHeader();
    if (response.status === 401 && hasCurrentToken) {
      endSession();
      router.navigate('/sign-in');
    }
    if (!response.ok && request.method !== 'HEAD') throw await readApiError(response);
  },
  onError: ({ request, schemaPath, error }) =>
    new ApiError('network_failed', `${request.method} ${schemaPath} failed: ${String(error)}`),
});

export function getBody<Body>({ data }: { data?: Body }): Body {
  if (data === undefined) throw new Error('Expected a response body, got none');
  return data;
}

/** The request options for an `application/octet-stream` body, which OpenAPI types as a string. */
export function createBinaryBodyOptions(bytes: Uint8Array) {
  return {
    body: '',
    bodySerializer: () => bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
    fetch: createFetchWithTimeout(BINARY_REQUEST_TIMEOUT_MS),
  };
}
