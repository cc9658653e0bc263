// Renders assets/*.png from theme/logo.js. Run `node dev/renderIcons.js` after changing the logo.
import { chromium } from "@playwright/test";
import { LOGO_PATHS } from "../theme/logo.js";
import { PALETTES } from "../theme/tokens.js";
import { getChromiumLaunchOptions } from "./chromium.js";
import { ROOT_DIRECTORY } from "./server/expo.js";

const IMAGES = [
  { name: "icon", size: 1024, cornerRadius: 0, background: PALETTES.light["primary-fill"] },
  { name: "splash", size: 512, cornerRadius: 0, background: "none" },
  { name: "favicon", size: 128, cornerRadius: 23, background: PALETTES.light["primary-fill"] },
];

const paths = LOGO_PATHS.map(({ d, strokeWidth }) => `<path d="${d}" stroke-width="${strokeWidth}"/>`).join("");
const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { name, size, cornerRadius, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
    <g fill="none" stroke="${PALETTES.light["on-fill"]}" stroke-linecap="round">${paths}</g>
  </svg></body>`);
  await page.screenshot({ path: `${ROOT_DIRECTORY}assets/${name}.png`, omitBackground: true });
}
await browser.close();
