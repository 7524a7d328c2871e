import escapeHtml from 'escape-html';
import type { SharedContent } from './find-shared-content.ts';
import { LOGO_URL, NOT_FOUND_ILLUSTRATION_URL } from './images.ts';
import { STYLESHEET } from './stylesheet.ts';
import type { Translation } from './translations.ts';

const APP_URL = 'hitokoma://';

function renderDocument(translation: Translation, headHtml: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="${translation.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#121212">
    ${headHtml}
    <link rel="icon" href="${LOGO_URL}">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><img src="${LOGO_URL}" alt="" width="28" height="28">Hitokoma</header>
    ${bodyHtml}
    <footer>${translation.tagline}</footer>
  </body>
</html>`;
}

function formatSubheading(translation: Translation, { series, episode }: SharedContent): string {
  if (!episode) {
    const minutes = Math.max(1, Math.round(series.totalDurationSec / 60));
    return `${translation.formatEpisodeCount(series.episodeCount)} · ${translation.formatMinutes(minutes)}`;
  }
  const numberLabel = translation.formatEpisodeNumber(episode.number);
  const hasDefaultTitle = [numberLabel, `Episode ${episode.number}`].includes(episode.title);
  return hasDefaultTitle ? numberLabel : `${numberLabel} · ${episode.title}`;
}

export function renderContentPage(
  translation: Translation,
  publicUrl: string,
  content: SharedContent,
): string {
  const { series, episode } = content;
  const path = episode ? `episodes/${episode.id}` : `series/${series.id}`;
  const subheading = formatSubheading(translation, content);
  const title = episode ? `${series.title} · ${subheading}` : series.title;
  const poster = episode?.poster ?? series.cover;
  if (!poster) throw new Error(`Public series ${series.id} has neither a cover nor a poster`);

  const headHtml = `<title>${escapeHtml(title)} | Hitokoma</title>
    <meta property="og:site_name" content="Hitokoma">
    <meta property="og:type" content="${episode ? 'video.episode' : 'video.tv_show'}">
    <meta property="og:url" content="${escapeHtml(publicUrl)}/share/${path}">
    <meta property="og:title" content="${escapeHtml(title)}">
    <meta property="og:description" content="${escapeHtml(series.synopsis || series.owner.name)}">
    <meta property="og:image" content="${escapeHtml(poster.url)}">
    <meta name="twitter:card" content="summary_large_image">`;
  const bodyHtml = `<img class="backdrop" src="${escapeHtml(poster.url)}" alt="">
    <main class="content">
      <img class="poster" src="${escapeHtml(poster.url)}" alt="">
      <div class="details">
        <p class="owner">${escapeHtml(series.owner.name)}</p>
        <h1>${escapeHtml(series.title)}</h1>
        <p>${escapeHtml(subheading)}</p>
        <a class="button" href="${APP_URL}${path}">${translation.openInApp}</a>
        <p class="description">${escapeHtml(series.synopsis)}</p>
        <ul class="tags">${series.tags.map((tag) => `<li>${escapeHtml(tag)}</li>`).join('')}</ul>
      </div>
    </main>`;
  return renderDocument(translation, headHtml, bodyHtml);
}

export function renderNotFoundPage(translation: Translation): string {
  const headHtml = `<title>${translation.notFoundTitle} | Hitokoma</title>`;
  const bodyHtml = `<main class="not-found">
      <img src="${NOT_FOUND_ILLUSTRATION_URL}" alt="" width="200" height="140">
      <h1>${translation.notFoundTitle}</h1>
      <p class="description">${translation.notFoundMessage}</p>
      <a class="button" href="${APP_URL}">${translation.browseApp}</a>
    </main>`;
  return renderDocument(translation, headHtml, bodyHtml);
}
