import { API_URL, CONTROL_URL } from './addresses';

/** Returns the parsed JSON body, and throws unless the status is 2xx. */
async function sendRequest(url, method, body, headers) {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...headers,
    },
    body: isBinary ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

function createClient(baseUrl, defaultHeaders = {}) {
  const bindMethod =
    (method) =>
    (path, body = undefined, headers = {}) =>
      sendRequest(baseUrl + path, method, body, { ...defaultHeaders, ...headers });
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** The routes of server/test/e2e-server.ts. */
export const controlApi = createClient(CONTROL_URL);

export const publicApi = createClient(API_URL);

export function createUserApi(token) {
  return createClient(API_URL, { Authorization: `Bearer ${token}` });
}
