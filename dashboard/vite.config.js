import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import tailwindcss from "tailwindcss";
import { defineConfig } from "vite";
import { tailwindPreset } from "../theme/tailwindPreset.js";

const directory = fileURLToPath(new URL(".", import.meta.url));
const content = ["index.html", "**/*.jsx", "../theme/tones.js"].map((pattern) => directory + pattern);

export default defineConfig({
  base: "/dashboard/",
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss({ ...tailwindPreset, content })] } },
  // three is one large chunk, loaded only on a page that shows a model.
  build: { chunkSizeWarningLimit: 1200 },
});
