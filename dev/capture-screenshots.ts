// Regenerates the README's picture. For an unedited catalog, set DATABASE_URL to a new database.
import type { Browser, Page } from '@playwright/test';
import { runWithDemo, type Demo } from './run-with-demo';

const OUTPUT_PATH = 'docs/images/overview.jpg';
const PAGE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-US' };

async function openSignedInPage({ browser, previewUrl, readServerOutput }: Demo, email: string) {
  const page = await browser.newPage({ ...PAGE_OPTIONS, reducedMotion: 'reduce' });
  await page.goto(`${previewUrl}/sign-in`);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await readServerOutput(new RegExp(`^To: ${email}`));
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readServerOutput(/\d{6}/));
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  return page;
}

async function captureScreen(page: Page, expectedText: string): Promise<Buffer> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await page.waitForFunction(() => {
    const images = Array.from(document.images);
    for (const image of images) image.loading = 'eager';
    return images.every((image) => image.complete);
  });
  return page.screenshot({ animations: 'disabled' });
}

async function captureViewerScreens(demo: Demo): Promise<Buffer[]> {
  const page = await openSignedInPage(demo, 'viewer@hitokoma.test');
  await page.getByRole('tab', { name: 'Following' }).click();
  await page.getByText('Last Service').waitFor();
  await page.waitForFunction(() => Number(document.querySelector('video')?.currentTime) > 1);
  const feed = await captureScreen(page, 'Last Service');
  await page.getByRole('tab', { name: 'Search' }).click();
  const search = await captureScreen(page, 'Continue episode');
  await page
    .getByRole('button', { name: /^Foxfire Road,/ })
    .first()
    .click();
  return [feed, search, await captureScreen(page, 'A Thousand Gates')];
}

async function captureCreatorScreens(demo: Demo): Promise<Buffer[]> {
  const page = await openSignedInPage(demo, 'creator@hitokoma.test');
  await page.goto(`${demo.previewUrl}/studio`);
  await page.getByText('Last 28 days').waitFor();
  const studio = await captureScreen(page, 'The Lighthouse Whale');
  await page.getByText('The Lighthouse Whale').click();
  await page.getByText('Ready to publish', { exact: true }).click();
  return [studio, await captureScreen(page, 'Release time')];
}

async function writeOverview(browser: Browser, screenshots: Buffer[]): Promise<void> {
  const page = await browser.newPage();
  const images = screenshots.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; padding: 24px; background: #2d2d34 }
      img { border-radius: 36px }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: OUTPUT_PATH, quality: 88 });
}

void runWithDemo(async (demo) => {
  const screenshots = [
    ...(await captureViewerScreens(demo)),
    ...(await captureCreatorScreens(demo)),
  ];
  await writeOverview(demo.browser, screenshots);
  console.log(`Wrote ${OUTPUT_PATH}`);
});
