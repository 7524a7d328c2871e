import { createHash } from 'node:crypto';
import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { SharedContent } from './find-shared-content.ts';
import { renderContentPage, renderNotFoundPage } from './render-pages.ts';
import { STYLESHEET } from './stylesheet.ts';
import { ENGLISH, JAPANESE } from './translations.ts';

/**
 * Replaces helmet's policy, which blocks a poster that redirects to an object store
 * (`img-src 'self'`) or that is served over plain HTTP (`upgrade-insecure-requests`).
 */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src http: https: data:',
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function sendSharePage(
  config: Config,
  response: Response,
  content: SharedContent | undefined,
): void {
  const translation = response.req.acceptsLanguages('en', 'ja') === 'ja' ? JAPANESE : ENGLISH;
  const html = content
    ? renderContentPage(translation, config.PUBLIC_URL, content)
    : renderNotFoundPage(translation);
  response
    .status(content ? 200 : 404)
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-cache' })
    .vary('Accept-Language')
    .send(html);
}
