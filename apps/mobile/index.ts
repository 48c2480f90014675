import "@/lib/zod";

import { registerRootComponent } from "expo";

import { Root } from "@/app/root";

import "@/features/tracking";
import "@/lib/animated";
import "@/lib/offline-start";

registerRootComponent(Root);
