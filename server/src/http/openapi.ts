import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorSchema } from './errors.ts';
import type { Route, RouteContract } from './router.ts';

const NO_PARAMETERS = z.object({});
const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

function describeRequestBody({
  body,
  maxBinaryBodyBytes,
}: RouteContract): ZodOpenApiOperationObject['requestBody'] {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!maxBinaryBodyBytes) return undefined;
  return {
    required: true,
    description: `At most ${maxBinaryBodyBytes} bytes`,
    content: { 'application/octet-stream': BINARY_CONTENT },
  };
}

function describeSuccess({
  response,
  responseContentType,
  status = 200,
}: RouteContract): ZodOpenApiResponsesObject {
  const description = 'Success';
  if (response)
    return { [status]: { description, content: { 'application/json': { schema: response } } } };
  if (responseContentType)
    return { 200: { description, content: { [responseContentType]: BINARY_CONTENT } } };
  return { 204: { description } };
}

function describeOperation(contract: RouteContract): ZodOpenApiOperationObject {
  return {
    operationId: contract.operationId,
    description: `Access: ${contract.access}`,
    security: contract.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    requestParams: {
      path: contract.params ?? NO_PARAMETERS,
      query: contract.query ?? NO_PARAMETERS,
      header: contract.headers ?? NO_PARAMETERS,
    },
    requestBody: describeRequestBody(contract),
    responses: {
      ...describeSuccess(contract),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const { contract } of routes) {
    const path = contract.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [contract.method]: describeOperation(contract) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Hitokoma API', version: '0.1.0' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
