import { buildAlert } from '@plotling/core/test/alertBuilders';
import { buildBed, buildCareTask, buildPlant, buildSnapshot, buildUser } from '@plotling/core/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { api, renderScreen } from '../../../test/renderScreen';
import { TodayScreen } from './TodayScreen';

// Sheets animate on timers.
jest.useFakeTimers();

const onRender = jest.fn();

/** Returns the module with its component inside a Profiler. The id is the `title` prop, or else the component's name. */
function mockWithProfiler(modulePath) {
  const name = modulePath.split('/').at(-1);
  const Component = jest.requireActual(modulePath)[name];
  return {
    [name]: (props) => (
      <Profiler id={props.title ?? name} onRender={onRender}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock('../../components/alerts/TodayAlerts', () =>
  mockWithProfiler('../../components/alerts/TodayAlerts'),
);
jest.mock('../../components/alerts/AlertLinksCard', () =>
  mockWithProfiler('../../components/alerts/AlertLinksCard'),
);
jest.mock('../../components/journey/JourneyCard', () =>
  mockWithProfiler('../../components/journey/JourneyCard'),
);
jest.mock('../../components/photos/WeeklyPhotoTasks', () =>
  mockWithProfiler('../../components/photos/WeeklyPhotoTasks'),
);
jest.mock('../../components/today/UpcomingTodos', () =>
  mockWithProfiler('../../components/today/UpcomingTodos'),
);
jest.mock('../../components/today/TaskRow', () => mockWithProfiler('../../components/today/TaskRow'));
jest.mock('../../components/weather/WeatherCard', () =>
  mockWithProfiler('../../components/weather/WeatherCard'),
);

function renderToday(careTasks = [buildCareTask()], snapshotFields = {}) {
  return renderScreen(<TodayScreen />, {
    snapshot: buildSnapshot({ beds: [buildBed({ plants: [buildPlant()] })], careTasks, ...snapshotFields }),
  });
}

function getWaterTask() {
  return screen.getByRole('checkbox', { name: /^Water the Kitchen bed/ });
}

it('says "1 task" for exactly one task', async () => {
  await renderToday();

  expect(screen.getByText('1 task')).toBeOnTheScreen();
});

it.each([
  [{ rainMm: 12 }, 'Thursday · 12 mm of rain due today'],
  [{ maxC: 33 }, 'Hot today, up to 33 °C'],
])('explains a watering task in weather %j', async (weather, expected) => {
  const day = { date: '2027-05-11', minC: 10, maxC: 20, rainMm: 0, weatherCode: 0, ...weather };

  await renderToday([buildCareTask()], { forecast: { pastDays: [], days: [day] } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('leaves out a task that the alert card repeats', async () => {
  const details = { type: 'drought', startDate: '2027-05-11', endDate: '2027-05-18', days: [] };

  await renderToday([buildCareTask()], { alerts: [buildAlert({ details })] });

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('offers a user without coordinates to add a location', async () => {
  const { onNavigate } = await renderToday([], { user: buildUser({ lon: null }) });

  fireEvent.press(screen.getByRole('button', { name: /^Add a location/ }));

  expect(onNavigate).toHaveBeenCalledWith('ChangeLocation', undefined);
});

it('re-renders no unrelated card or row when a task is tapped', async () => {
  await renderToday([buildCareTask(), buildCareTask({ type: 'pestCheck' })]);
  // The cards' own queries deliver their first result on a timer.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  onRender.mockClear();

  fireEvent.press(getWaterTask());
  await screen.findByText('1 of 2 done');

  expect(new Set(onRender.mock.calls.map(([id]) => id))).toEqual(new Set(['Water the Kitchen bed']));
});

it('logs a task once when it is tapped twice before the log is stored', async () => {
  const { getQueuedWrites } = await renderToday();

  fireEvent.press(getWaterTask());
  fireEvent.press(getWaterTask());
  await screen.findByText('All done for today');

  expect(getQueuedWrites()).toHaveLength(1);
});

it('reopens a task after Undo', async () => {
  await renderToday();
  fireEvent.press(getWaterTask());

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('1 task')).toBeOnTheScreen();
});

it('moves a snoozed task to the upcoming list', async () => {
  await renderToday();

  fireEvent.press(screen.getByRole('button', { name: 'Options for Water the Kitchen bed' }));
  fireEvent.press(await screen.findByRole('button', { name: '3 days' }));

  expect(await screen.findByText('Friday · Snoozed')).toBeOnTheScreen();
});

it('lists a rejected entry with its reason', async () => {
  api.onPost('/care-logs').reply(400, { code: 'future_date' });
  await renderToday();
  fireEvent.press(getWaterTask());

  fireEvent.press(await screen.findByRole('button', { name: 'Review' }));

  expect(await screen.findByText(/That date is in the future/)).toBeOnTheScreen();
});
