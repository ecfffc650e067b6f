import { readFileSync } from 'node:fs';
import { CROPS } from '@plotling/core/catalogue/crops';
import { describe, expect, test } from 'vitest';
import { getAssetPath, getIndexPath, listAssetNames, listDirectoryNames } from './illustrationFiles';
import { findSubsetViolations } from './svgSubset';

test('every catalogue crop has an illustration', () => {
  const assetNames = listAssetNames('crops');

  const missingCropIds = CROPS.map((crop) => crop.id).filter((cropId) => !assetNames.includes(cropId));

  expect(missingCropIds).toEqual([]);
});

describe.each(listDirectoryNames())('%s directory', (directoryName) => {
  test('index.ts imports exactly the SVG files in the directory', () => {
    const indexSource = readFileSync(getIndexPath(directoryName), 'utf8');

    const importedNames = [...indexSource.matchAll(/from '\.\/(.+)\.svg'/g)].map((match) => match[1]);

    expect(importedNames).toEqual(listAssetNames(directoryName));
  });

  test('every SVG file uses only the supported subset', () => {
    const violations = listAssetNames(directoryName).flatMap((assetName) => {
      const svg = readFileSync(getAssetPath(directoryName, assetName), 'utf8');
      return findSubsetViolations(svg).map((violation) => `${assetName}: ${violation}`);
    });

    expect(violations).toEqual([]);
  });
});
