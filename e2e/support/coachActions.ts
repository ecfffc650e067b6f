import { randomUUID } from 'node:crypto';
import { getSuccessBody } from '@plotling/backend/test/gardenFixtures';
import { getButton } from './actions';
import { acknowledgeCelebrations } from './gardenScenarios';

export function getQuestionField(page) {
  return page.getByLabel('Your question');
}

export async function sendQuestion(page, text) {
  await getQuestionField(page).fill(text);
  await getButton(page, 'Send').tap();
}

/** Asks through the API, and dismisses the badge for the first question. */
export async function seedQuestions(user, texts) {
  for (const text of texts) getSuccessBody(await user.post('/ai/coach', { id: randomUUID(), text }));
  await acknowledgeCelebrations(user);
}

/** Replaces the API's response to the next question. */
export function mockNextAnswer(page, status, json) {
  return page.route(
    '**/ai/coach',
    (route) => route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
    { times: 1 },
  );
}
