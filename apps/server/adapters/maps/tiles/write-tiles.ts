import { mkdir, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";

import GeoJSONVT, { type LegacyTile } from "geojson-vt";
import vtPbf from "vt-pbf";

import type { Shape } from "../import/osm";
import { MAX_ZOOM, type TileFeature, featuresOf } from "./layers";
import { tileFile } from "./tile-files";

/** Draws every tile ahead of time, so that serving one is only reading a file. */
export async function writeTiles(shapes: Shape[], folder: string): Promise<void> {
  await mkdir(folder);
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features: shapes.flatMap(featuresOf) },
    { maxZoom: MAX_ZOOM },
  );

  async function write(zoom: number, x: number, y: number): Promise<void> {
    const tile = index.getTile(zoom, x, y);
    if (!tile) return;
    const layers: Record<string, LegacyTile> = {};
    for (const feature of tile.features) {
      const { layer, minZoom, ...tags } = feature.tags as TileFeature["properties"];
      if (zoom >= minZoom) (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
    }
    if (Object.keys(layers).length > 0) {
      await writeFile(tileFile(folder, zoom, x, y), gzipSync(vtPbf.fromGeojsonVt(layers, { version: 2 })));
    }
    if (zoom === MAX_ZOOM) return;
    for (const quarter of [0, 1, 2, 3]) await write(zoom + 1, 2 * x + (quarter & 1), 2 * y + (quarter >> 1));
  }
  await write(0, 0, 0);
}
