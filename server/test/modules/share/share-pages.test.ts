import { createHash, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCreator,
  createCreatorWithEpisode,
  createEpisode,
  createSeries,
} from '../../support/factories.ts';
import { createClient } from '../../support/test-server.ts';

const getEpisodePage = (episode) => createClient().get(`/share/episodes/${episode.id}`);
const getSeriesPage = (series) => createClient().get(`/share/series/${series.id}`);

function parseOpenGraphTags(html) {
  const matches = html.matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g);
  return Object.fromEntries(Array.from(matches, ([, name, content]) => [name, content]));
}

describe('public work', () => {
  it('describes an episode in Open Graph tags', async () => {
    const { episode } = await createCreatorWithEpisode(
      { title: 'One-Way Ticket' },
      { title: 'Night Train', synopsis: 'A train crosses the bay.' },
    );

    const response = await getEpisodePage(episode).expect('Content-Type', /^text\/html/);

    expect(parseOpenGraphTags(response.text)).toMatchObject({
      title: 'Night Train · Episode 1 · One-Way Ticket',
      description: 'A train crosses the bay.',
      image: `http://hitokoma.test/media/${episode.poster.key}`,
      url: `http://hitokoma.test/share/episodes/${episode.id}`,
    });
  });

  it('describes a series without a cover or synopsis by its first poster and owner', async () => {
    const { creator, series, episode } = await createCreatorWithEpisode();

    const response = await getSeriesPage(series);

    expect(parseOpenGraphTags(response.text)).toMatchObject({
      title: series.title,
      description: creator.name,
      image: `http://hitokoma.test/media/${episode.poster.key}`,
    });
  });

  it('does not repeat the default title after the episode number', async () => {
    const { series, episode } = await createCreatorWithEpisode({ title: 'Episode 1' });

    const response = await getEpisodePage(episode);

    expect(parseOpenGraphTags(response.text).title).toBe(`${series.title} · Episode 1`);
  });

  it('links to the episode in the app', async () => {
    const { episode } = await createCreatorWithEpisode();

    const response = await getEpisodePage(episode);

    expect(response.text).toContain(`href="hitokoma://episodes/${episode.id}">Open in Hitokoma`);
  });

  it('links to the series in the app', async () => {
    const { series } = await createCreatorWithEpisode();

    const response = await getSeriesPage(series);

    expect(response.text).toContain(`href="hitokoma://series/${series.id}">Open in Hitokoma`);
  });

  it('escapes every text that a creator enters', async () => {
    const markup = '"><script>';
    const creator = await createCreator({ name: markup });
    const series = await createSeries(creator, { title: markup, synopsis: markup, tags: [markup] });

    const response = await getEpisodePage(await createEpisode(series, { title: markup }));

    expect(response.text).toContain('<h1>&quot;&gt;&lt;script&gt;</h1>');
    expect(response.text).not.toContain('<script>');
  });

  it.each([
    ['ja-JP,ja;q=0.9,en;q=0.8', 'Hitokomaで開く'],
    ['ja-JP', 'Hitokomaで開く'],
    ['en-US,en;q=0.9,ja;q=0.8', 'Open in Hitokoma'],
    ['fr', 'Open in Hitokoma'],
  ])('answers Accept-Language %s with "%s"', async (acceptLanguage, expectedLabel) => {
    const { series } = await createCreatorWithEpisode();

    const response = await getSeriesPage(series).set('Accept-Language', acceptLanguage);

    expect(response.text).toContain(expectedLabel);
    expect(response.headers.vary).toContain('Accept-Language');
  });
});

describe('content security policy', () => {
  it('allows the inline stylesheet by its hash', async () => {
    const { series } = await createCreatorWithEpisode();

    const response = await getSeriesPage(series);

    const [, stylesheet] = response.text.match(/<style>(.*)<\/style>/s);
    const expectedHash = createHash('sha256').update(stylesheet).digest('base64');
    expect(response.headers['content-security-policy']).toContain(`'sha256-${expectedHash}'`);
  });

  it('allows a poster from another origin and over plain HTTP', async () => {
    const { series } = await createCreatorWithEpisode();

    const { headers } = await getSeriesPage(series);

    expect(headers['content-security-policy']).toContain('img-src http: https:');
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});

describe('404 page', () => {
  const NOT_FOUND_RESPONSE = { status: 404, text: expect.stringContaining('No longer available') };

  it.each([
    { visibility: 'private' },
    { status: 'ready' },
    { moderationState: 'hidden' },
    { moderationState: 'removed' },
  ])('replaces the pages of an episode with %o and of its series', async (episodeValues) => {
    const { series, episode } = await createCreatorWithEpisode(episodeValues);

    expect(await getEpisodePage(episode)).toMatchObject(NOT_FOUND_RESPONSE);
    expect(await getSeriesPage(series)).toMatchObject(NOT_FOUND_RESPONSE);
  });

  it("ignores an editor's token", async () => {
    const { creator, episode } = await createCreatorWithEpisode({ visibility: 'private' });

    const response = await creator.client.get(`/share/episodes/${episode.id}`);

    expect(response).toMatchObject(NOT_FOUND_RESPONSE);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a truncated', randomUUID().slice(0, 20)],
  ])('is the answer to %s id', async (_description, id) => {
    expect(await getEpisodePage({ id })).toMatchObject(NOT_FOUND_RESPONSE);
    expect(await getSeriesPage({ id })).toMatchObject(NOT_FOUND_RESPONSE);
  });
});
