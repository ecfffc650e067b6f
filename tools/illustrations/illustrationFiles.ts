import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

const ILLUSTRATIONS_DIRECTORY = join(import.meta.dirname, '../../mobile/assets/illustrations');

export function listDirectoryNames(): string[] {
  return readdirSync(ILLUSTRATIONS_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Returns the names of the SVG files in `directoryName`, without their extension. */
export function listAssetNames(directoryName: string): string[] {
  return readdirSync(join(ILLUSTRATIONS_DIRECTORY, directoryName))
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => basename(fileName, '.svg'));
}

export function getAssetPath(directoryName: string, assetName: string): string {
  return join(ILLUSTRATIONS_DIRECTORY, directoryName, `${assetName}.svg`);
}

export function getIndexPath(directoryName: string): string {
  return join(ILLUSTRATIONS_DIRECTORY, directoryName, 'index.ts');
}
