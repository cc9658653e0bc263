import { z } from "zod";

// The Content-Security-Policy forbids eval, which zod otherwise probes for when the first schema is built.
z.config({ jitless: true });
