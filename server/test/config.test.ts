import { expect, it } from 'vitest';
import { createLocalConfig } from '../dev/local-config.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/hitokoma',
  PUBLIC_URL: 'http://hitokoma.test',
};

it('requires MEDIA_DIRECTORY when no storage is chosen', () => {
  expect(() => createLocalConfig(environment)).toThrow('MEDIA_DIRECTORY');
});

it.each(['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'requires %s for S3 storage',
  (name) => {
    expect(() => createLocalConfig({ ...environment, MEDIA_STORAGE: 's3' })).toThrow(name);
  },
);
