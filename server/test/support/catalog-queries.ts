import { dependencies } from './test-server.ts';

export const getIds = (items) => items.map(({ id }) => id);

export const getSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

export const selectRows = (table) => dependencies.db.select().from(table);

export async function getBody(client, path) {
  return (await client.get(path).expect(200)).body;
}

/** The items of every page of a list. */
export async function getAllItems(client, path, query = {}) {
  const { items, nextCursor } = (await client.get(path).query(query).expect(200)).body;
  if (!nextCursor) return items;
  return [...items, ...(await getAllItems(client, path, { ...query, cursor: nextCursor }))];
}

export async function getAllIds(client, path, query = {}) {
  return getIds(await getAllItems(client, path, query));
}

export async function isObjectStored(key) {
  try {
    (await dependencies.storage.readObject(key)).destroy();
    return true;
  } catch (error) {
    if (error.code === 'ENOENT') return false;
    throw error;
  }
}
