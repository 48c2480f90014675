// The published types describe an older geojson-vt.
declare module "vt-pbf" {
  const library: {
    fromGeojsonVt(layers: Record<string, import("geojson-vt").LegacyTile>, options: { version: 2 }): Uint8Array;
  };
  export default library;
}
