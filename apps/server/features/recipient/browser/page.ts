import type { MapData } from "../view";

const POLL_MS = 5000;

const cardIn = (page: Document): HTMLElement => page.getElementById("card")!;
const mapData = (): MapData => JSON.parse(cardIn(document).dataset.map!);

function showLocalTimes(): void {
  for (const time of document.querySelectorAll("time")) {
    const dateStyle = time.hasAttribute("data-dated") ? "medium" : undefined;
    const when = new Date(time.dateTime).toLocaleString([], { dateStyle, timeStyle: "short" });
    time.textContent = `${time.dataset.lead} ${when}.`;
  }
}

let shown = cardIn(document).innerHTML;
showLocalTimes();

// The map is large, and the page is complete without it, as in a browser with no WebGL.
const container = document.getElementById("map")!;
const map = import("./live-map")
  .then(({ openLiveMap }) => openLiveMap(container, mapData()))
  .catch(() => container.remove());

/** Asks for the same page again, so that one template decides what a Recipient sees. */
async function refresh(): Promise<void> {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(3 * POLL_MS) });
  if (response.status === 404) return location.reload();
  if (!response.ok) throw new Error(response.statusText);
  const fresh = cardIn(new DOMParser().parseFromString(await response.text(), "text/html"));
  cardIn(document).dataset.map = fresh.dataset.map;
  // Untouched while the words are the same, or a screen reader would repeat them.
  if (fresh.innerHTML !== shown) {
    shown = fresh.innerHTML;
    cardIn(document).replaceWith(fresh);
    showLocalTimes();
  }
  void map.then((show) => show?.(mapData()));
}

async function poll(): Promise<void> {
  if (!document.hidden) {
    const offline = document.getElementById("offline")!;
    offline.textContent = await refresh().then(
      () => "",
      () => "No connection. This is the last update; trying again.",
    );
  }
  if (!mapData().isOver) setTimeout(poll, POLL_MS);
}

if (!mapData().isOver) setTimeout(poll, POLL_MS);
