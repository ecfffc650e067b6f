import { fireEvent, screen } from '@testing-library/react-native';
import { api, renderScreen } from '../../../test/renderScreen';
import { CoachScreen } from './CoachScreen';

const QUESTION = 'How do I stop slugs?';
const MESSAGE = { at: '2027-05-11T15:00:00Z', photoKey: null };
const EXCHANGE = {
  usedQuestionCount: 1,
  question: { ...MESSAGE, id: 'question', role: 'user', text: QUESTION, details: null },
  reply: {
    ...MESSAGE,
    id: 'reply',
    role: 'coach',
    text: 'Use a torch.',
    details: { verdict: 'Pick them off.', sources: ['articles'] },
  },
};

async function renderCoach(options) {
  api.onGet('/coach/messages').reply(200, []);
  api.onGet('/coach/usage').reply(200, { usedQuestionCount: 0 });
  await renderScreen(<CoachScreen />, options);
  await screen.findByText('No question is too small');
  await screen.findByText('3 questions left today');
}

function sendQuestion() {
  fireEvent.changeText(screen.getByLabelText('Your question'), QUESTION);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('clears the field and counts the question once it is answered', async () => {
  api.onPost('/ai/coach').reply(200, EXCHANGE);
  await renderCoach();

  sendQuestion();

  expect(await screen.findByText('2 questions left today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

it('keeps the typed text when the coach is unavailable', async () => {
  api.onPost('/ai/coach').reply(503, { code: 'ai_unavailable' });
  await renderCoach();

  sendQuestion();

  expect(await screen.findByText('Coach is unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

it('retries with the same question id', async () => {
  api.onPost('/ai/coach').timeoutOnce();
  api.onPost('/ai/coach').reply(200, EXCHANGE);
  await renderCoach();
  sendQuestion();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await screen.findByText('Pick them off.');
  const [firstRequest, secondRequest] = api.history.post.filter(({ url }) => url === '/ai/coach');
  expect(secondRequest.data).toBe(firstRequest.data);
});

it('fills the field from the route param', async () => {
  await renderCoach({ params: { question: QUESTION } });

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

it('locks the photo option on Free', async () => {
  await renderCoach();

  expect(screen.getByRole('button', { name: 'Add a photo, locked on your plan' })).toBeOnTheScreen();
});
