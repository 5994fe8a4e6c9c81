import path from 'node:path';
import { build } from 'esbuild';
import { MAP_DATA_ELEMENT_ID, type MapData } from '../../map/mapData';

const MAX_DOCUMENT_BYTES = 2_000_000;
const SOURCE_DIRECTORY = path.join(__dirname, '../../map');

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome93', 'safari16.4'],
    loader: { '.woff2': 'dataurl' },
  });
  return outputFiles[0]!.text;
}

/** The self-contained HTML document. Throws when it exceeds `MAX_DOCUMENT_BYTES`. */
export async function buildMapDocument(data: MapData): Promise<string> {
  const [script, style] = await Promise.all([bundleFile('main.ts'), bundleFile('style.css')]);
  // An unescaped "</script>" in a name would end the element.
  const dataJson = JSON.stringify(data).replaceAll('<', '\\u003c');
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>${style}</style>
</head>
<body>
<div id="map" aria-hidden="true"></div>
<script id="${MAP_DATA_ELEMENT_ID}" type="application/json">${dataJson}</script>
<script>${script}</script>
</body>
</html>
`;
  const byteCount = Buffer.byteLength(html);
  if (byteCount > MAX_DOCUMENT_BYTES) {
    throw new Error(`The map document has ${byteCount} bytes; the limit is ${MAX_DOCUMENT_BYTES}`);
  }
  return html;
}
