import { createHash } from 'node:crypto';

import { buildSync } from 'esbuild';

import { listBorderLines } from './borderLines';

function bundlePage(): { script: string; style: string } {
  const { outputFiles } = buildSync({
    entryPoints: ['map-page/main.ts'],
    bundle: true,
    write: false,
    outdir: 'dist',
    target: ['safari16.4', 'chrome90'],
    // Minified identifiers depend on unused source text, so unrelated edits would change the page.
    minifyWhitespace: true,
    minifySyntax: true,
    // The PNG files are Leaflet's control and marker icons, which the page does not use.
    loader: { '.ttf': 'dataurl', '.png': 'empty' },
    define: { BORDER_LINES: JSON.stringify(listBorderLines()) },
  });
  const findOutput = (extension: string) =>
    outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  return { script: findOutput('.js'), style: findOutput('.css') };
}

function createHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** One HTML document that runs only its own script and can load no network address. */
export function buildPage(): string {
  const { script, style } = bundlePage();
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${createHashSource(script)}`,
    `style-src ${createHashSource(style)}`,
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<!-- Generated from map-page/ by "npm run generate:map-page". -->
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Station map</title>
<style>${style}</style>
</head>
<body>
<div id="map" role="application" aria-label="Station map"></div>
<script>${script}</script>
</body>
</html>
`;
}
