import type { operations } from './api';

/** The editable fields of a creator or a production. */
export type ProfileInput =
  operations['createProduction']['requestBody']['content']['application/json'];
