// Inlines pannellum and panorama-page/ into one HTML string for the WebView. Runs after `npm ci`.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ModuleKind, ScriptTarget, transpile } from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_FILE = 'src/data/generated/panoramaPage.json';

// pannellum downloads the image with XMLHttpRequest and decodes it from a blob.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'connect-src http: https:',
].join('; ');

function readSource(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

const viewerScript = transpile(readSource('panorama-page/viewer.ts'), {
  target: ScriptTarget.ES2018,
  module: ModuleKind.ESNext,
});

// The page is aria-hidden because the app lists the hotspots in native controls.
const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${readSource('node_modules/pannellum/build/pannellum.css')}</style>
<style>${readSource('panorama-page/viewer.css')}</style>
</head>
<body>
<div id="viewer" aria-hidden="true"></div>
<script>${readSource('node_modules/pannellum/build/pannellum.js')}</script>
<script type="module">${viewerScript}</script>
</body>
</html>`;

writeFileSync(path.join(ROOT_DIRECTORY, OUTPUT_FILE), JSON.stringify({ html }));
