import openApiDocument from '../../openapi.json' with { type: 'json' };

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    path,
    method,
    parameters: [],
    ...operation,
  })),
);

const isReadOnly = ({ method }) => method === 'get' || method === 'head';
export const READ_OPERATIONS = OPERATIONS.filter(isReadOnly);
export const WRITE_OPERATIONS = OPERATIONS.filter((operation) => !isReadOnly(operation));

export function getOperation(operationId) {
  return OPERATIONS.find((operation) => operation.operationId === operationId);
}

/** Follows a `$ref`, and selects the non-null alternative of a nullable schema. */
export function resolveSchema(schema) {
  if (schema.anyOf) return resolveSchema(schema.anyOf[0]);
  if (schema.$ref) return openApiDocument.components.schemas[schema.$ref.split('/').at(-1)];
  return schema;
}

/** A string `body` is sent unchanged as JSON text, and a Buffer as binary data. */
export function sendRequest(client, { method, path }, { params, query = {}, headers = {}, body }) {
  const url = path.replace(/{(\w+)}/g, (_placeholder, name) => encodeURIComponent(params[name]));
  return client[method](url)
    .query(query)
    .set(headers)
    .type(Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json')
    .send(body);
}
