import { createCreator, launchAs } from './support/accounts';
import { expect, test } from './support/fixtures';

let owner;
let colleague;
let production;

test.beforeEach(async () => {
  owner = await createCreator('Aoi Minase');
  colleague = await createCreator('Haru Sato');
  production = await owner.api.post('/productions', { name: 'Kumo Studio', bio: '' });
});

test('acceptance check 9: an invited creator becomes a member who can publish', async ({
  page,
}) => {
  await launchAs(page, owner, `/studio/productions/${production.id}`);
  await page.getByRole('button', { name: 'Invite a creator' }).click();
  await page.getByRole('searchbox').fill('haru');
  await page.getByRole('button', { name: 'Haru Sato' }).click();
  await page.getByText('Hasn’t answered yet').waitFor();

  await launchAs(page, colleague, '/notifications');
  await page.getByRole('button', { name: 'Accept: Kumo Studio' }).click();
  await page.getByText('No notifications yet').waitFor();

  await page.goto('/studio/series/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Sky Whale');
  await page.getByRole('radio', { name: 'Kumo Studio' }).click();
  await page.getByRole('button', { name: 'Create series' }).click();
  await expect(page.getByRole('button', { name: 'Sky Whale Kumo Studio' })).toBeVisible();
  await page.goto(`/productions/${production.id}`);
  await expect(page.getByRole('link')).toContainText(['Aoi Minase', 'Haru Sato']);
});

test('the owner can leave after handing over ownership', async ({ page }) => {
  await colleague.api.post(`/productions/${production.id}/join`);
  await launchAs(page, owner, `/studio/productions/${production.id}`);
  await page.getByRole('button', { name: 'Approve: Haru Sato' }).click();
  await page.getByRole('button', { name: 'Options for Haru Sato' }).click();
  await page.getByRole('button', { name: 'Make owner' }).click();
  await page.getByRole('button', { name: 'Hand over' }).click();

  await page.getByRole('button', { name: 'Leave production' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('No productions yet')).toBeVisible();
  expect(await colleague.api.get(`/productions/${production.id}`)).toMatchObject({
    ownerId: colleague.id,
    members: [{ id: colleague.id }],
  });
});
