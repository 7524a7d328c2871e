import { LIMITS } from '@/constants/limits';
import openApi from '@/server/openapi.json';
import { createTextSchema } from '@/services/forms';

function getBodyProperties(method, path) {
  const { schema } = openApi.paths[path][method].requestBody.content['application/json'];
  const schemaName = schema.$ref?.split('/').at(-1);
  return (openApi.components.schemas[schemaName] ?? schema).properties;
}

function getRange(schema) {
  return {
    min: schema.minLength ?? schema.minimum ?? schema.minItems ?? 0,
    max: schema.maxLength ?? schema.maximum ?? schema.maxItems,
  };
}

it('has the field limits of the OpenAPI file', () => {
  const creator = getBodyProperties('post', '/creators');
  const series = getBodyProperties('post', '/series');
  const searchParameters = openApi.paths['/search'].get.parameters;

  expect(LIMITS).toEqual({
    name: getRange(creator.name),
    bio: getRange(creator.bio),
    title: getRange(series.title),
    synopsis: getRange(series.synopsis),
    tag: getRange(series.tags.items),
    tagCount: getRange(series.tags),
    creditName: getRange(openApi.components.schemas.CreditInput.properties.freeName.anyOf[0]),
    creditCount: getRange(series.credits),
    episodeNumber: getRange(getBodyProperties('post', '/series/{seriesId}/episodes').number),
    searchQuery: getRange(searchParameters.find(({ name }) => name === 'q').schema),
    reportNote: getRange(getBodyProperties('post', '/reports').note),
  });
});

it('counts an emoji as one character', () => {
  expect(createTextSchema(LIMITS.name).safeParse('🎬'.repeat(30)).success).toBe(true);
});

it('does not count surrounding spaces', () => {
  expect(createTextSchema(LIMITS.name).safeParse(' a ').success).toBe(false);
});
