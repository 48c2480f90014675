import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

async function expo(args, settings = {}) {
  const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const cwd = path.join(import.meta.dirname, "../apps/mobile");
  return (await promisify(execFile)(process.execPath, [cli, ...args], { cwd, env })).stdout;
}

async function resolvedConfig(settings) {
  const { extra, _internal } = JSON.parse(await expo(["config", "--type", "introspect", "--json"], settings));
  const { ios, android } = _internal.modResults;
  return { extra, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

test("the phone apps ask for the permissions and background modes that they use, and no others", async () => {
  const { infoPlist, manifest, extra } = await resolvedConfig({ ANDROID_MAPS_API_KEY: "" });

  expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    // The development client's, for finding the bundler.
    "NSLocalNetworkUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationAlwaysUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(/locked.*battery/);

  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(asked.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
  expect(extra.hasAndroidMapKey).toBe(false);
});

test("the server's address and the Android map key are settings", async () => {
  const settings = { SERVER_URL: "https://deliveries.example", ANDROID_MAPS_API_KEY: "sample-key" };
  const { extra, manifest } = await resolvedConfig(settings);
  expect(extra).toMatchObject({ serverUrl: settings.SERVER_URL, hasAndroidMapKey: true });
  expect(manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "sample-key" },
  });
});

test("the iOS and Android bundles export, with the phone's half of each twin", { timeout: 600_000 }, async () => {
  const output = await mkdtemp(path.join(tmpdir(), "tagalong-export-"));
  onTestFinished(() => rm(output, { recursive: true }));
  // Hermes' compiler has no build for every machine that runs the tests.
  await expo([
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--no-bytecode",
    "--no-minify",
    "--max-workers",
    "2",
    "--output-dir",
    output,
  ]);

  const { fileMetadata } = JSON.parse(await readFile(path.join(output, "metadata.json"), "utf8"));
  for (const platform of ["ios", "android"]) {
    const bundle = await readFile(path.join(output, fileMetadata[platform].bundle), "utf8");
    const found = ["No deliveries yet", "ExpoSecureStore", "maplibre"].filter((words) => bundle.includes(words));
    expect(found, platform).toEqual(["No deliveries yet", "ExpoSecureStore"]);
  }
});
