import * as z from "zod";

// The web app's content policy forbids the `new Function` that zod would otherwise try.
z.config({ jitless: true });
