import { randomUUID } from 'node:crypto';
import { encodeCursor } from '../../src/http/pagination.ts';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const UNKNOWN_ID = randomUUID();

/** A cursor in each format that the lists use. */
const createCursors = (number) =>
  [
    number,
    [number, UNKNOWN_ID],
    { rank: number, id: UNKNOWN_ID },
    { rankingId: UNKNOWN_ID, pageIndex: number },
  ].map(encodeCursor);

const FORGED_CURSORS = [
  'not-base64-json',
  ...[null, {}, [], [0, 'not-a-uuid'], { rank: 0, id: 'a\0b' }].map(encodeCursor),
  ...createCursors(1e30),
];

/** Values that the field must reject. */
export function listInvalidValues({ name, location, schema }) {
  const values = [];
  // Node refuses to send NUL in a header.
  if (location !== 'header') values.push('a\0b');
  if (location === 'query') values.push(['repeated', 'parameter']);
  if (location === 'body') values.push(schema.type === 'object' ? [] : { wrong: 'type' });
  if (name === 'cursor') values.push(...FORGED_CURSORS);
  if (schema.format === 'uuid') values.push('not-a-uuid');
  if (schema.format === 'date-time') values.push('2030-02-30T00:00:00Z');
  if (schema.enum) values.push('constructor');
  if (schema.maxLength) values.push('a'.repeat(schema.maxLength + 1));
  if (schema.type === 'integer' || schema.type === 'number') {
    values.push(-1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308);
  }
  return values;
}

/** Values that the field may accept, and that PostgreSQL or a lookup table could mishandle. */
export function listUnusualValues({ name, location, schema }) {
  if (name === 'cursor') {
    return [2 ** 31, Number.MAX_SAFE_INTEGER].flatMap(createCursors);
  }
  if (schema.format === 'uuid') return [UNKNOWN_ID];
  if (schema.format === 'date-time') return ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
  if (schema.type === 'integer' || schema.type === 'number') return [0, 0.5];
  if (schema.type === 'array') return [[]];
  if (schema.type === 'object') return [{}];
  if (schema.enum) return [];
  const strings = ['__proto__', `'"%_\\{},$1`, 'ﷺ'.repeat(schema.maxLength ?? 1)];
  return location === 'body' ? [...strings, null, 'unpaired \ud800'] : strings;
}

export function listInvalidBodies({ method, requestBody }) {
  if (method === 'head') return [];
  if (!requestBody?.content['application/octet-stream']) {
    return ['{"unterminated": ', JSON.stringify({ padding: 'a'.repeat(MAX_JSON_BODY_BYTES) })];
  }
  const maxBytes = Number(requestBody.description.match(/At most (\d+) bytes/)[1]);
  return [Buffer.alloc(0), Buffer.alloc(100), Buffer.alloc(maxBytes + 1)];
}
