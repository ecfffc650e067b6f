import { expect, test } from 'vitest';
import { findSubsetViolations } from './svgSubset';

function buildSvg(content: string) {
  return `<svg viewBox="0 0 64 64">${content}</svg>`;
}

test('accepts an arc with separated flags', () => {
  expect(findSubsetViolations(buildSvg('<path d="M0 0a5 5 0 0 1-4.5.5Z"/>'))).toEqual([]);
});

test('reports a missing viewBox', () => {
  expect(findSubsetViolations('<svg><circle r="4"/></svg>')).toEqual(['missing viewBox']);
});

test.each([
  ['unsupported element text', '<text>Basil</text>'],
  ['unsupported attribute style', '<circle r="4" style="fill:red"/>'],
  ['unseparated arc flags in a5 5 0 014 5', '<path d="M0 0a5 5 0 014 5Z"/>'],
])('reports %s', (expectedViolation, content) => {
  expect(findSubsetViolations(buildSvg(content))).toEqual([expectedViolation]);
});
