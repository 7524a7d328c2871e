import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { downloadMedia, processVideo } from '../../support/uploads.ts';
import { generateVideo } from '../../support/videos.ts';

const FILL_RED = 'format=rgb24,lutrgb=r=200:g=40:b=40';

async function getPosterChannels(videoOptions) {
  const { poster } = await processVideo(await generateVideo(videoOptions));
  const { channels } = await sharp(await downloadMedia(poster.url)).stats();
  return channels;
}

it('has a card-sized thumbnail and a blurhash', async () => {
  const { poster } = await processVideo(await generateVideo({ size: '540x540', frameRate: 1 }));

  const thumbnail = await sharp(await downloadMedia(poster.thumbnailUrl)).metadata();

  expect(thumbnail).toMatchObject({ format: 'jpeg', width: 510, height: 510 });
  expect(isBlurhashValid(poster.blurhash).result).toBe(true);
});

it('skips a black opening', async () => {
  const [red] = await getPosterChannels({ options: '-vf fade=in:start_time=1:duration=0.25' });

  expect(red.mean).toBeGreaterThan(64);
});

it.each(['bt601', 'bt709'])('keeps the colors of %s video', async (matrix) => {
  const colorSpace = matrix === 'bt601' ? 'smpte170m' : matrix;
  const options = `-vf ${FILL_RED},scale=out_color_matrix=${matrix} -colorspace ${colorSpace} -pix_fmt yuv444p`;

  const channels = await getPosterChannels({ options });

  expect(channels.map(({ mean }) => mean)).toEqual(
    [200, 40, 40].map((mean) => expect.closeTo(mean, -1)),
  );
});

it.each(['smpte2084', 'arib-std-b67'])(
  'keeps red saturated by tone-mapping %s',
  async (transfer) => {
    const conversion = `zscale=pin=bt709:tin=bt709:p=bt2020:t=${transfer}:m=bt2020nc:r=limited`;
    const tags = `-color_primaries bt2020 -color_trc ${transfer} -colorspace bt2020nc`;
    const options = `-vf ${FILL_RED},format=gbrp,${conversion} -pix_fmt yuv420p10le ${tags}`;

    const [red, green] = await getPosterChannels({ options });

    expect(red.mean).toBeGreaterThan(100);
    expect(red.mean).toBeGreaterThan(3 * green.mean);
  },
);
