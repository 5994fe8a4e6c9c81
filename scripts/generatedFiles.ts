import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/generated');

export function writeGeneratedFile(fileName: string, content: string): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
}

/** Writes `src/generated/<exportName>.ts`, which exports `value` with the given type. */
export function writeGeneratedModule(
  exportName: string,
  type: { name: string; module: string },
  value: unknown,
): void {
  writeGeneratedFile(
    `${exportName}.ts`,
    `import type { ${type.name} } from '${type.module}';\n\n` +
      `export const ${exportName}: ${type.name} = ${JSON.stringify(value)};\n`,
  );
}
