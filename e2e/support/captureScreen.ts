import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const VARIANTS = [
  [PHONE, 'light'],
  [PHONE, 'dark'],
  [SMALL_PHONE, 'dark'],
  [SMALL_PHONE, 'light'],
];
const MAXIMUM_PAGE_COUNT = 4;
const GAP_PIXELS = 16;
const LAYOUT_DELAY_MS = 200;

/** A phone scrolls by touch and by screen reader, so a scroll view needs no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

const sessionByPage = new WeakMap();

async function emulatePhone(page, { width, height, insets }, colorScheme) {
  if (!sessionByPage.has(page)) sessionByPage.set(page, await page.context().newCDPSession(page));
  await sessionByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { left, right, top, bottom } = image.getBoundingClientRect();
      const isInViewport = right > 0 && left < innerWidth && bottom > 0 && top < innerHeight;
      return image.complete || !isInViewport || !image.checkVisibility();
    }),
  );
}

async function saveSideBySide(images, fileName) {
  const path = join(OUTPUT_DIRECTORY, fileName);
  const layers = [];
  let left = GAP_PIXELS;
  let height = 0;
  for (const input of images) {
    const size = await sharp(input).metadata();
    layers.push({ input, left, top: GAP_PIXELS });
    left += size.width + GAP_PIXELS;
    height = Math.max(height, size.height + 2 * GAP_PIXELS);
  }
  await mkdir(dirname(path), { recursive: true });
  await sharp({ create: { width: left, height, channels: 3, background: '#B9B3A0' } })
    .composite(layers)
    .toFile(path);
}

async function expectNoSeriousViolation(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
  expect.soft(descriptions, `accessibility of ${name}`).toEqual([]);
}

/** Saves `screenshots/<name>.png`, with the screen in light and dark at 390 and 320 px, and scans its accessibility. */
export async function captureScreen(page, name) {
  const images = [];
  for (const [phone, colorScheme] of VARIANTS) {
    await emulatePhone(page, phone, colorScheme);
    images.push(await page.screenshot());
  }
  await saveSideBySide(images, `${name}.png`);
  await emulatePhone(page, PHONE, 'light');
  await expectNoSeriousViolation(page, name);
}

/** Saves the viewport as it is, for a state that a resize would end, such as a drag. */
export async function captureViewport(page, name) {
  await saveSideBySide([await page.screenshot()], `${name}.png`);
}

/** Saves the whole scrolling content of the screen, cut into columns. */
export async function captureFullLength(page, name) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map((element) =>
        element.closest('[aria-hidden=true]') ? 0 : element.scrollHeight - element.clientHeight,
      ),
    ),
  );
  const pageCount = Math.min(1 + Math.ceil(hiddenHeight / PHONE.height), MAXIMUM_PAGE_COUNT);
  await emulatePhone(
    page,
    { ...PHONE, height: Math.min(PHONE.height + hiddenHeight, PHONE.height * pageCount) },
    'light',
  );
  const image = await page.screenshot();
  const { width, height } = await sharp(image).metadata();
  const pageHeight = Math.floor(height / pageCount);
  const columns = Array.from({ length: pageCount }, (_, index) =>
    sharp(image)
      .extract({ left: 0, top: index * pageHeight, width, height: pageHeight })
      .toBuffer(),
  );
  await saveSideBySide(await Promise.all(columns), `${name}.png`);
  await emulatePhone(page, PHONE, 'light');
}
