import { expect, it } from 'vitest';
import { runJobs } from '../../support/test-server.ts';
import { downloadMedia, fetchEpisode, processVideo, uploadVideo } from '../../support/uploads.ts';
import { generateVideo, probeVideo } from '../../support/videos.ts';

const largeVideo = await generateVideo({ size: '800x800', frameRate: 1, options: '-crf 5' });

it('makes the episode ready before the rendition exists', async () => {
  const episode = await processVideo(largeVideo);

  expect(episode).toMatchObject({ status: 'ready', dataSaverVideoUrl: null });
});

it('adds a 720p rendition', async () => {
  const upload = await uploadVideo(largeVideo);

  await runJobs();

  const { dataSaverVideoUrl } = await fetchEpisode(upload);
  const { streams } = await probeVideo(await downloadMedia(dataSaverVideoUrl));
  expect(streams).toMatchObject([{ codec_name: 'h264', width: 720, height: 720 }]);
});

it('discards a rendition that is no smaller than the video', async () => {
  const content = await generateVideo({ size: '800x800', frameRate: 1, options: '-crf 51' });
  const upload = await uploadVideo(content);

  await runJobs();

  expect(await fetchEpisode(upload)).toMatchObject({ status: 'ready', dataSaverVideoUrl: null });
});
