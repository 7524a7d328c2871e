import { expect, it } from 'vitest';
import { ACCESS_ROWS } from './access-table.ts';
import { OPERATIONS } from './operations.ts';
import { createScenario, ROLES } from './scenario.ts';
import { sendValidRequest } from './valid-requests.ts';

/** A successful call changes the answer to later ones, so the next role needs a new scenario. */
const NON_REPEATABLE_OPERATIONS = [
  'sendSignInCode',
  'verifySignInCode',
  'deleteSeries',
  'deleteEpisode',
  'appendChunk',
  'reportEpisode',
];

async function getStatusByRole(operationId, target) {
  const statusByRole = {};
  let scenario;
  for (const role of ROLES) {
    scenario ??= await createScenario();
    const response = await sendValidRequest(scenario, role, operationId, target);
    statusByRole[role] = response.status;
    if (response.ok && NON_REPEATABLE_OPERATIONS.includes(operationId)) scenario = undefined;
  }
  return statusByRole;
}

it('has a row for every operation in openapi.json', () => {
  const rowNames = ACCESS_ROWS.map(({ name }) => name);

  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(operationIds.filter((operationId) => !rowNames.includes(operationId))).toEqual([]);
});

it.each(ACCESS_ROWS)('$name answers each role as the table states', async (row) => {
  expect(await getStatusByRole(row.operationId, row.target)).toEqual(row.statusByRole);
});
