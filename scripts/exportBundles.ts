import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './runExpo';

export const MAX_BYTECODE_BYTES = 3_600_000;

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;
const PLACEHOLDER_SETTINGS = {
  FEED_BASE_URL: 'https://feed.invalid',
  PATROL_SMS_NUMBER: '+421000000199',
};
/** React Native ships no Hermes compiler for Arm Linux. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

type Platform = (typeof PLATFORMS)[number];

/** The part of the export's metadata.json that is read here. Paths are relative to that file. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export interface Bundle {
  platform: Platform;
  /** Null where there is no Hermes compiler. `content` is then JavaScript. */
  bytecodeBytes: number | null;
  content: Buffer;
  /** The bundled modules, relative to the repository root. */
  sourcePaths: string[];
  assets: Buffer[];
}

function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const readOutput = (file: string): Buffer => readFileSync(path.join(outputDirectory, file));
  const metadata: ExportMetadata = JSON.parse(readOutput('metadata.json').toString());
  const { bundle, assets } = metadata.fileMetadata[platform];
  const sourceMap: { sources: string[] } = JSON.parse(readOutput(`${bundle}.map`).toString());
  const content = readOutput(bundle);
  return {
    platform,
    bytecodeBytes: HAS_HERMES_COMPILER ? content.length : null,
    content,
    sourcePaths: sourceMap.sources.map((source) =>
      source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''),
    ),
    assets: assets.map((asset) => readOutput(asset.path)),
  };
}

/** Exports the production bundles as a release build does, with placeholder settings. */
export async function exportBundles(): Promise<Bundle[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'motorway-help-bundles-'));
  try {
    await runExpo(
      ROOT_DIRECTORY,
      [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        '--source-maps',
        ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
        '--output-dir',
        outputDirectory,
      ],
      PLACEHOLDER_SETTINGS,
    );
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
