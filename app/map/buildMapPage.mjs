import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { build } from 'rolldown';

// The browser enforces that the page makes no request; tiles arrive as messages from the host.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

const resolveModule = createRequire(import.meta.url).resolve;
const OUTPUT_DIRECTORY = fileURLToPath(new URL('build', import.meta.url));

/**
 * Bundles page/ into one HTML document and writes it to build/mapPage.json, which the `mapView`
 * adapters import. The Metro and Vite configurations call this before they bundle the app.
 */
export async function buildMapPage() {
  const { output } = await build({
    input: resolveModule('./page/main.js'),
    transform: { target: ['safari15', 'chrome90'] },
    output: { format: 'iife', minify: true },
    write: false,
  });
  const styleSheets = await Promise.all(
    ['leaflet/dist/leaflet.css', './page/page.css'].map(name => readFile(resolveModule(name))),
  );
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${styleSheets.join('\n')}</style>
<main id="map"></main>
<script>${output[0].code}</script>
</html>`;

  // The rename is atomic, so bundlers that run in parallel never read half a file.
  const temporaryPath = `${OUTPUT_DIRECTORY}/${randomUUID()}.tmp`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify({ html }));
  await rename(temporaryPath, `${OUTPUT_DIRECTORY}/mapPage.json`);
}
