import type { LandKind } from "./layers";

type Drive = "highway" | "major" | "secondary" | "minor" | "service";

export interface Palette {
  ground: string;
  land: Record<LandKind, string>;
  water: string;
  building: [fill: string, edge: string];
  roads: Record<Drive, [fill: string, edge: string]>;
  path: string;
  rail: string;
  text: Record<"town" | "district" | "road" | "spot" | "park" | "water" | "number" | "halo", string>;
}

/** Quiet, so that the blue route and the green and red pins are the strongest colours on the map. */
export const palettes: Record<"light" | "dark", Palette> = {
  light: {
    ground: "#EFF0EC",
    land: {
      park: "#D2EBD0",
      wood: "#C0E1C2",
      farm: "#EBF0DF",
      homes: "#ECEDF0",
      shops: "#F7EFE4",
      works: "#E7E7EE",
      campus: "#F2EBDA",
    },
    water: "#A8D2F2",
    building: ["#E0E0E4", "#D1D2D9"],
    roads: {
      highway: ["#FBD48B", "#E2B05C"],
      major: ["#FFEDBD", "#DDBC6E"],
      secondary: ["#FFFFFF", "#AAB2C2"],
      minor: ["#FFFFFF", "#C9CEDA"],
      service: ["#FCFCFD", "#E0E2E8"],
    },
    path: "#A9BFA9",
    rail: "#B4B9C5",
    text: {
      town: "#262B36",
      district: "#5C6476",
      road: "#4A5162",
      spot: "#695A85",
      park: "#2C6B3C",
      water: "#255C8F",
      number: "#626878",
      halo: "#FFFFFF",
    },
  },
  dark: {
    ground: "#191D24",
    land: {
      park: "#1A2E27",
      wood: "#18332A",
      farm: "#1B2224",
      homes: "#1D212A",
      shops: "#25252D",
      works: "#21242E",
      campus: "#26272A",
    },
    water: "#13304F",
    building: ["#2A2F3A", "#343A47"],
    roads: {
      highway: ["#85734E", "#191D24"],
      major: ["#68624F", "#191D24"],
      secondary: ["#4B5466", "#191D24"],
      minor: ["#384050", "#191D24"],
      service: ["#2E3441", "#191D24"],
    },
    path: "#3D5249",
    rail: "#454C5C",
    text: {
      town: "#E3E4EA",
      district: "#A3ABBE",
      road: "#C4CAD9",
      spot: "#BDB0DA",
      park: "#8CC79F",
      water: "#8DB9E6",
      number: "#9AA1B2",
      halo: "#15181E",
    },
  },
};
