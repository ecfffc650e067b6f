import { getButton } from './actions';

export function getCropRow(page, cropName) {
  return page.getByRole('button', { name: new RegExp(`^Add ${cropName}(,|$)`) });
}

export function selectMonth(page, monthName) {
  return page.getByRole('checkbox', { name: monthName }).tap();
}

export async function searchCalendar(page, query) {
  await getButton(page, 'Search crops').tap();
  await page.getByRole('textbox', { name: 'Search crops' }).fill(query);
}
