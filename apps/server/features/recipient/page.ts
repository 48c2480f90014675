import { createHash } from "node:crypto";

import type { MapInfo } from "@tagalong/contract";

import { mapHostsOf } from "@server/http/web-app";

import { card } from "./card";
import { Markup, html } from "./html";
import { pageStyle } from "./page-style";
import type { RecipientView } from "./view";

export const FILES_PATH = "/recipient";

/** The link is the Recipient's only key, so it must reach no other site, cache or search engine. */
export function pageHeaders(mapStyleUrl: string | undefined): Record<string, string> {
  const mapHosts = mapHostsOf(mapStyleUrl);
  return {
    "content-type": "text/html; charset=utf-8",
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
    "x-robots-tag": "noindex, nofollow",
    "content-security-policy": [
      "default-src 'none'",
      "script-src 'self'",
      "worker-src 'self'",
      `style-src 'self' 'sha256-${createHash("sha256").update(pageStyle).digest("base64")}'`,
      `img-src data: blob:${mapHosts}`,
      `connect-src 'self'${mapHosts}`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join("; "),
  };
}

const page = (main: Markup, head?: Markup): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Your delivery · Tagalong</title>
        <link rel="icon" href="data:," />
        ${new Markup(`<style>${pageStyle}</style>`)} ${head}
      </head>
      <body>
        <header>Tagalong</header>
        <main>${main}</main>
      </body>
    </html>`.source;

export const trackingPage = (view: RecipientView, { light, dark }: MapInfo["styleUrls"]): string =>
  page(
    html`<div id="map" data-light="${light}" data-dark="${dark}"></div>
      <div class="sheet">
        <p id="offline" class="notice" role="status"></p>
        <div aria-live="polite">${card(view)}</div>
      </div>`,
    html`<script type="module" src="${FILES_PATH}/page.js"></script>
      <noscript><meta http-equiv="refresh" content="30" /></noscript>`,
  );

/** The same for a link that has ended and one that never existed. */
export const deadLinkPage = page(
  html`<div class="sheet">
    <h1>This link no longer works</h1>
    <p class="quiet">
      A tracking link ends two days after its delivery. If you are still waiting for an item, ask the sender for the
      link again.
    </p>
  </div>`,
);
