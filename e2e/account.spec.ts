import { createCreator, createViewer, launchAs, submitSignIn } from './support/accounts';
import { publicApi } from './support/api';
import { createSeries, publishEpisode } from './support/catalog';
import { expect, test } from './support/fixtures';

async function submitRegistration(page) {
  await page.getByRole('textbox', { name: 'Creator name' }).fill('Kumo Studio Test');
  await page.getByRole('checkbox', { name: 'I accept the posting terms' }).click();
  await page.getByRole('button', { name: 'Create my page' }).click();
}

test('acceptance check 2: creator registration leads to an empty Studio', async ({ page }) => {
  const viewer = await createViewer();
  await launchAs(page, viewer, '/profile');
  await page.getByRole('button', { name: 'Become a creator' }).click();

  await submitRegistration(page);

  await expect(page.getByText('No series yet')).toBeVisible();
  expect(await viewer.api.get('/me')).toMatchObject({ isCreator: true });
});

test('a picked avatar is stored with the registration', async ({ page }) => {
  const viewer = await createViewer();
  page.on('filechooser', (chooser) => chooser.setFiles('assets/images/icon.png'));
  await launchAs(page, viewer, '/studio/register');
  await page.getByRole('button', { name: 'Choose an avatar' }).click();
  await page.getByRole('button', { name: 'Remove avatar' }).waitFor();

  await submitRegistration(page);

  await page.getByRole('heading', { name: 'Studio' }).waitFor();
  const { avatar } = await publicApi.get(`/creators/${viewer.id}`);
  await expect(await page.request.get(avatar.url)).toBeOK();
});

test('a second account on the device sees nothing of the first', async ({ page }) => {
  const creator = await createCreator('Aoi Minase');
  const [firstViewer, secondViewer] = [await createViewer('Mio'), await createViewer('Haru')];
  await firstViewer.api.post('/favorites', { targetType: 'creator', targetId: creator.id });
  await launchAs(page, firstViewer, '/search');
  await page.getByRole('searchbox').fill('private query');
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'Remove Aoi Minase' }).waitFor();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, secondViewer.email);

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  const deviceContent = await page.evaluate(
    () => JSON.stringify(localStorage) + document.body.innerHTML,
  );
  for (const value of [firstViewer.id, firstViewer.email, firstViewer.token, 'private query']) {
    expect(deviceContent).not.toContain(value);
  }
});

test('deleting the account takes its series offline', async ({ page }) => {
  const creator = await createCreator();
  const series = await createSeries(creator);
  await publishEpisode(creator, series);
  await launchAs(page, creator, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.goto(`/series/${series.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('a revoked token leads to sign-in', async ({ page }) => {
  const viewer = await createViewer();
  await launchAs(page, viewer, '/search');
  await page.getByText('No series yet').waitFor();
  await viewer.api.post('/auth/sign-out');

  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
