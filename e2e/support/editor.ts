import { launchAs } from './accounts';
import { createSeries } from './catalog';

/** Presses the button that opens a picker, and picks `file`: a path, or a name with a buffer. */
export async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(file);
}

/** Returns the new series whose first episode the editor is open for. */
export async function launchNewEpisodeEditor(page, creator) {
  const series = await createSeries(creator);
  await launchAs(page, creator, `/studio/episodes/new?seriesId=${series.id}`);
  return series;
}
