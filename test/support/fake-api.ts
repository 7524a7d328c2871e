import { paths } from '@/server/openapi.json';

const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    pattern: new RegExp(`^${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  })),
);

const responders = new Map();
let requests = [];

async function readBody(request) {
  const contentType = request.headers.get('Content-Type');
  if (contentType === 'application/json') return request.json();
  return contentType ? new Uint8Array(await request.arrayBuffer()) : undefined;
}

async function handleRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  const requestLine = `${request.method} ${pathname}`;
  const { operationId, pattern } = operations.find(({ pattern }) => pattern.test(requestLine));
  const recordedRequest = {
    operationId,
    params: { ...pattern.exec(requestLine).groups },
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(request.headers),
    body: await readBody(request),
  };
  requests.push(recordedRequest);

  if (!responders.has(operationId)) throw new TypeError(`${operationId} has no responder`);
  const responder = responders.get(operationId);
  const result = await (typeof responder === 'function' ? responder(recordedRequest) : responder);
  if (result instanceof Response) return result.clone();
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

globalThis.fetch = (request, { signal }) =>
  new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    handleRequest(request).then(resolve, reject);
  });

/** Replaces `fetch`. An operation with no responder fails like a lost connection. */
export const fakeApi = {
  /** `responder` is a JSON body, a Response, undefined for 204, or a function of the request that returns one. */
  respondTo(operationId, responder = undefined) {
    if (!operations.some((operation) => operation.operationId === operationId)) {
      throw new Error(`operationId must be in openapi.json, got ${operationId}`);
    }
    responders.set(operationId, responder);
  },
  getRequests: (operationId) => requests.filter((request) => request.operationId === operationId),
  reset() {
    responders.clear();
    requests = [];
  },
};

export function createErrorResponse(status, code) {
  return Response.json({ code, message: code }, { status });
}

/** A promise to pass as a responder, which delays the response until `resolve` is called. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
