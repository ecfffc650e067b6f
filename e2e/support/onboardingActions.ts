import { getButton } from './actions';

export async function searchLocation(page, text) {
  await page.getByLabel('Postcode or town').fill(text);
  await getButton(page, 'Find my zone').tap();
}
