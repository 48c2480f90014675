import "@/lib/zod";

import { registerRootComponent } from "expo";

import { Root } from "@/app/root";

import "@/app/background";
import "@/lib/animated";
import "@/lib/offline-start";

registerRootComponent(Root);
