import "@/lib/zod";

import { registerRootComponent } from "expo";

import { Root } from "@/app/root";

import "@/app/background";
import "@/lib/web-gaps";
import "@/lib/offline-start";

registerRootComponent(Root);
