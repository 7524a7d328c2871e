import { submitSignIn } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a new user signs in with the mailed code and sets a display name', async ({ page }) => {
  await page.goto('/sign-in');

  await submitSignIn(page, 'haru@example.com');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Haru');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
});
