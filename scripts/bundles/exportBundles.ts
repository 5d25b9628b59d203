import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';

import { runExpoExport } from '../runExpoExport';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface BundleSummary {
  platform: Platform;
  bundleBytes: number;
  assetBytes: number;
  /** Paths of the bundled modules, from the repository's root. */
  sourcePaths: string[];
}

function readJson<Data>(fileName: string): Data {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Data;
}

function getFileSize(fileName: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, fileName)).size;
}

/** Runs `expo export` on the production entry point. No Metro may run in the same checkout. */
export function exportBundles(): BundleSummary[] {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Expo ships the Hermes compiler for x64 Linux only.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpoExport([
    ...platformOptions,
    ...bytecodeOptions,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);

  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      bundleBytes: getFileSize(bundle),
      assetBytes: sum(assets, (asset) => getFileSize(asset.path)),
      sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    };
  });
}
