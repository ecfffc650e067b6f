import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../../mobile');

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export interface AppExport {
  bytecodeBytes: number;
  assetBytes: number;
  /** The path of each bundled module, from the source map. */
  modulePaths: string[];
}

function readJsonFile<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

/** Exports the production entry as Hermes bytecode into mobile/dist/<platform>. */
export function exportApp(platform: Platform): AppExport {
  const outputDirectory = join(MOBILE_DIRECTORY, 'dist', platform);
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: MOBILE_DIRECTORY,
      env: {
        EXPO_PUBLIC_API_URL: 'https://api.plotling.example',
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const { bundle, assets } = readJsonFile<ExportMetadata>(join(outputDirectory, 'metadata.json'))
    .fileMetadata[platform];
  const getFileSize = (path: string): number => statSync(join(outputDirectory, path)).size;
  return {
    bytecodeBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, { path }) => total + getFileSize(path), 0),
    modulePaths: readJsonFile<{ sources: string[] }>(join(outputDirectory, `${bundle}.map`)).sources,
  };
}

export function formatExportSize({ bytecodeBytes, assetBytes }: AppExport): string {
  const formatMegabytes = (byteCount: number): string => `${(byteCount / 1e6).toFixed(2)} MB`;
  return `${formatMegabytes(bytecodeBytes + assetBytes)} (bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)})`;
}
