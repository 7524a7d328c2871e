import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { unclaimedImages } from '../../../src/db/schema/index.ts';
import { consumeRateLimit, HOURLY_LIMITS } from '../../../src/http/rate-limits.ts';
import { expireUnclaimedImagesJob } from '../../../src/modules/media/jobs.ts';
import { MAX_IMAGE_BYTES } from '../../../src/modules/media/upload-image.ts';
import { getPastDate, HOUR_MS } from '../../../src/time.ts';
import { createViewer } from '../../support/factories.ts';
import { dependencies, runJobs } from '../../support/test-server.ts';
import { downloadMedia, listStoredFiles } from '../../support/uploads.ts';

function createImage(width = 40, height = 60, background = '#c82828') {
  return sharp({ create: { width, height, channels: 4, background } }).png();
}

async function postImage(content, query = {}, viewer = undefined) {
  const { client } = viewer ?? (await createViewer());
  return client.post('/images').query(query).type('application/octet-stream').send(content);
}

async function convertImage(image) {
  const { body } = await postImage(await image.toBuffer());
  return sharp(await downloadMedia(body.image.url));
}

async function expectTopLeftColor(image, expectedColor) {
  const pixels = await image.raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual(
    expectedColor.map((value) => expect.closeTo(value, -1)),
  );
}

async function getSize(url) {
  const { width, height } = await sharp(await downloadMedia(url)).metadata();
  return `${width}x${height}`;
}

it.each([
  ['avatar', '288x288', '144x144'],
  ['cover', '1290x1935', '510x765'],
])('stores the kind %s at %s and %s', async (kind, size, thumbnailSize) => {
  const { body } = await postImage(await createImage(2000, 2000).toBuffer(), { kind });

  expect(await getSize(body.image.url)).toBe(size);
  expect(await getSize(body.image.thumbnailUrl)).toBe(thumbnailSize);
});

it('crops a small image without enlarging it', async () => {
  const { body } = await postImage(await createImage(300, 150).toBuffer());

  expect(await getSize(body.image.url)).toBe('100x150');
});

it.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'accepts %s and returns a blurhash',
  async (format) => {
    const response = await postImage(await createImage().toFormat(format).toBuffer());

    expect(response.status).toBe(201);
    expect(isBlurhashValid(response.body.image.blurhash).result).toBe(true);
  },
);

it('applies the EXIF orientation', async () => {
  const blueLeftHalf = createImage(30, 40).extend({ left: 30, background: 'blue' });

  const output = await convertImage(blueLeftHalf.withMetadata({ orientation: 8 }).jpeg());

  await expectTopLeftColor(output, [200, 40, 40]);
});

it('removes EXIF data, including the location', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitude: '35/1 40/1 52/1' } })
    .jpeg();

  const output = await convertImage(image);

  expect(await output.metadata()).not.toHaveProperty('exif');
});

it.each([
  ['Display P3', createImage().withIccProfile('p3'), [200, 40, 40]],
  ['16-bit', createImage().toColorspace('rgb16'), [200, 40, 40]],
  ['CMYK', createImage(40, 60, 'white').toColorspace('cmyk').jpeg(), [255, 255, 255]],
  ['grayscale', createImage(40, 60, 'gray').removeAlpha().toColorspace('b-w'), [128, 128, 128]],
  ['transparent', createImage(40, 60, 'transparent'), [255, 255, 255]],
])('converts a %s image to opaque sRGB', async (_, image, expectedColor) => {
  await expectTopLeftColor(await convertImage(image), expectedColor);
});

it.each([
  ['an empty body', ''],
  ['text', 'This is not an image.'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
])('rejects %s', async (_, content) => {
  const { body } = await postImage(Buffer.from(content));

  expect(body.code).toBe('image_invalid');
});

it('rejects a truncated image', async () => {
  const content = await createImage(400, 600).jpeg().toBuffer();

  const { body } = await postImage(content.subarray(0, content.length / 2));

  expect(body.code).toBe('image_invalid');
});

it('names HEIC when it rejects that format', async () => {
  const fileTypeBox = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

  const { body } = await postImage(fileTypeBox);

  expect(body).toEqual({ code: 'image_heic', message: expect.stringContaining('HEIC') });
});

it('rejects too many pixels from the header alone', async () => {
  const content = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = content.indexOf('ffc0', 'hex');
  content.writeUInt16BE(20_000, frameHeaderOffset + 5);
  content.writeUInt16BE(20_000, frameHeaderOffset + 7);

  const { body } = await postImage(content);

  expect(body.code).toBe('image_too_many_pixels');
});

it('rejects too many bytes', async () => {
  const { body } = await postImage(Buffer.alloc(MAX_IMAGE_BYTES + 1));

  expect(body.code).toBe('payload_too_large');
});

it('limits the images that a user uploads in an hour', async () => {
  const viewer = await createViewer();
  for (let count = 0; count < HOURLY_LIMITS.imagesPerUser; count++) {
    await consumeRateLimit(dependencies, 'imagesPerUser', viewer.id);
  }

  const response = await postImage(await createImage().toBuffer(), {}, viewer);

  expect(response.status).toBe(429);
});

it('deletes only the unclaimed images that are older than 24 h', async () => {
  await postImage(await createImage().toBuffer(), { kind: 'cover' });
  await dependencies.db.update(unclaimedImages).set({ createdAt: getPastDate(25 * HOUR_MS) });
  await postImage(await createImage().toBuffer(), { kind: 'avatar' });

  await expireUnclaimedImagesJob.run(dependencies, {});
  await runJobs();

  expect((await listStoredFiles()).sort()).toEqual(['avatar-thumbnail.jpg', 'avatar.jpg']);
});
