import { createCreator, launchAs } from './support/accounts';
import { createSeries } from './support/catalog';
import { expect, test } from './support/fixtures';

async function addCredit(page, { query, resultName, role }) {
  await page.getByRole('button', { name: 'Add a credit' }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: resultName }).click();
  await page.getByRole('button', { name: role }).click();
  await page.getByRole('button', { name: `, ${role}` }).waitFor();
}

test('a series credits a creator and a free-text name', async ({ page }) => {
  const creator = await createCreator();
  const animator = await createCreator('Haru Sato');
  const series = await createSeries(creator);
  await launchAs(page, creator, `/studio/series/${series.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();

  await addCredit(page, { query: 'haru', resultName: 'Haru Sato', role: 'Animation' });
  await addCredit(page, { query: 'Kei', resultName: 'Add “Kei”', role: 'Music' });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => creator.api.get(`/series/${series.id}`))
    .toMatchObject({
      credits: [
        { role: 'animation', creator: { id: animator.id } },
        { role: 'music', freeName: 'Kei' },
      ],
    });
});
