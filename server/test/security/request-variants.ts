import { resolveSchema } from './operations.ts';

const REQUEST_KEY_BY_LOCATION = { path: 'params', query: 'query', header: 'headers' };

/** Copies of `value` in which one field, at any depth, is replaced. */
function createValueVariants(name, schemaReference, value, listValues) {
  const schema = resolveSchema(schemaReference);
  const itemVariants = schema.items
    ? createValueVariants(name, schema.items, value?.[0], listValues).map((item) => [item])
    : [];
  const propertyVariants = Object.entries(schema.properties ?? {}).flatMap(([key, keySchema]) =>
    createValueVariants(key, keySchema, value?.[key], listValues).map((variant) => ({
      ...value,
      [key]: variant,
    })),
  );
  return [...listValues({ name, location: 'body', schema }), ...itemVariants, ...propertyVariants];
}

/**
 * Copies of `request` in which one parameter or one field of the JSON body is replaced.
 * `listValues({ name, location, schema })` returns the replacements for a field.
 */
export function createRequestVariants(operation, request, listValues) {
  const parameterVariants = operation.parameters.flatMap(({ name, in: location, schema }) => {
    const key = REQUEST_KEY_BY_LOCATION[location];
    const values = listValues({ name, location, schema: resolveSchema(schema) });
    return values.map((value) => ({ ...request, [key]: { ...request[key], [name]: value } }));
  });

  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const bodies = bodySchema ? createValueVariants('', bodySchema, request.body, listValues) : [];
  const bodyVariants = bodies.map((body) => ({ ...request, body: JSON.stringify(body) }));
  return [...parameterVariants, ...bodyVariants];
}
