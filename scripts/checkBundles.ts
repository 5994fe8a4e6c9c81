import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportBundles, MAX_BYTECODE_BYTES, type Bundle } from './exportBundles';

const mapDocument = readFileSync(path.join(__dirname, '../src/generated/map.html'), 'utf8');
/** Compressed tile data: unique to the document, and unchanged by string escaping. */
const mapDataSample = /[A-Za-z0-9+/]{200}/.exec(mapDocument)![0];

function findBundleFaults({ sourcePaths, content, assets, bytecodeBytes }: Bundle): string[] {
  const faults = sourcePaths
    .filter((sourcePath) => sourcePath.startsWith('dev/'))
    .map((sourcePath) => `the bundle contains ${sourcePath}`);
  if (!sourcePaths.includes('src/App.tsx')) {
    faults.push('the source map does not list src/App.tsx, so its paths cannot be checked');
  }
  // Hermes stores a string as UTF-16 if it has a character outside ASCII.
  if (content.includes(mapDataSample) || content.includes(mapDataSample, 0, 'utf16le')) {
    faults.push('the map document is inside the bundle');
  }
  if (!assets.some((asset) => asset.toString() === mapDocument)) {
    faults.push('the map document is not among the assets');
  }
  if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
    faults.push(
      `the bytecode has ${bytecodeBytes} bytes, above the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  return faults;
}

async function checkBundles(): Promise<void> {
  for (const bundle of await exportBundles()) {
    const { platform, sourcePaths, bytecodeBytes } = bundle;
    const size =
      bytecodeBytes === null
        ? 'size not checked (no Hermes compiler for this processor)'
        : `${bytecodeBytes} bytes of bytecode`;
    console.log(`${platform}: ${sourcePaths.length} modules, ${size}`);
    for (const fault of findBundleFaults(bundle)) {
      console.error(`${platform}: ${fault}`);
      process.exitCode = 1;
    }
  }
}

void checkBundles();
