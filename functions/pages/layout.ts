import { createHash } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import Mustache from 'mustache';

import type { BackendSettings } from '../dependencies';
import { STYLE_SHEET } from './styles';

const STYLE_SHEET_HASH = createHash('sha256').update(STYLE_SHEET).digest('base64');

/** The mark of assets/logo.svg. */
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="#0063F8"><rect width="48" height="48" rx="12"/><path d="M17 11h14a8 8 0 0 1 8 8v7a8 8 0 0 1-8 8h-8l-6.4 5.1a1 1 0 0 1-1.6-.8v-4.55A8 8 0 0 1 9 26v-7a8 8 0 0 1 8-8z" fill="#FFF"/><path d="M21 17.8v9.4l8-4.7z" stroke="#0063F8" stroke-width="2" stroke-linejoin="round"/></svg>',
)}`;

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} | Rehearsa</title>
  <meta name="description" content="{{description}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Rehearsa">
  <meta property="og:title" content="{{title}}">
  <meta property="og:description" content="{{description}}">
  {{#url}}<meta property="og:url" content="{{.}}">{{/url}}
  {{#imageUrl}}<meta property="og:image" content="{{.}}">{{/imageUrl}}
  <meta name="twitter:card" content="summary">
  <link rel="icon" href="${LOGO_URL}">
  <style>${STYLE_SHEET}</style>
</head>
<body>
  {{#view}}{{> content}}{{/view}}
  <footer>
    <p><img src="${LOGO_URL}" alt="" width="24" height="24">Rehearsa</p>
    {{#url}}<a href="{{.}}">Video stopped? Reload</a>{{/url}}
    <a href="mailto:{{supportEmail}}">Report a problem</a>
  </footer>
</body>
</html>`;

const NOTICE_TEMPLATE = `<main class="notice">
  <h1>{{title}}</h1>
  <p class="secondary">{{description}}</p>
</main>`;

/** A share link is a secret, so no cache, search engine or other site may learn it. */
const PRIVATE_RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

export interface Page {
  title: string;
  description: string;
  /** For link previews. */
  url?: string;
  imageUrl?: string;
  /** A mustache template of the `main` element, rendered with `view`. */
  template: string;
  view: object;
}

export function createNoticePage(title: string, description: string): Page {
  return { title, description, template: NOTICE_TEMPLATE, view: { title, description } };
}

function getContentSecurityPolicy({ portfolioBaseUrl, mediaOrigin }: BackendSettings): string {
  const mediaSources = `${new URL(portfolioBaseUrl).origin} ${mediaOrigin}`;
  return [
    "default-src 'none'",
    `style-src 'sha256-${STYLE_SHEET_HASH}'`,
    `img-src ${mediaSources} data:`,
    `media-src ${mediaSources}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function sendPage(
  settings: BackendSettings,
  response: ServerResponse,
  statusCode: number,
  page: Page,
): void {
  const layoutView = { ...page, supportEmail: settings.supportEmail };
  const html = Mustache.render(LAYOUT_TEMPLATE, layoutView, { content: page.template });
  response
    .writeHead(statusCode, {
      ...PRIVATE_RESPONSE_HEADERS,
      'Content-Security-Policy': getContentSecurityPolicy(settings),
      'Content-Type': 'text/html; charset=utf-8',
    })
    .end(html);
}

export function sendRedirect(response: ServerResponse, url: string): void {
  response.writeHead(302, { ...PRIVATE_RESPONSE_HEADERS, Location: url }).end();
}
