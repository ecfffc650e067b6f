import { randomUUID } from 'node:crypto';
import { buildBed, buildPlant, buildSnapshot, buildUser } from '@plotling/core/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { api, renderScreen } from '../../../test/renderScreen';
import { PlantHealthSection } from '../../components/photos/PlantHealthSection';
import { WeeklyPhotoTasks } from '../../components/photos/WeeklyPhotoTasks';
import { WeeklyPhotoScreen } from './WeeklyPhotoScreen';

const PLANT = buildPlant({ cropId: 'tomato', status: 'growing', plantedOn: '2027-04-10' });

/** Each garden has its own account, so a throttled cache save from an earlier test cannot reach it. */
function buildGarden(plants, tier = 'grower') {
  return buildSnapshot({ user: buildUser({ id: randomUUID(), tier }), beds: [buildBed({ plants })] });
}

async function takePhotoWithResponse(status, body) {
  api.onGet(`/plants/${PLANT.id}/photos`).reply(200, []);
  api.onPost('/media').reply(200, { key: 'media-key' });
  api.onPost('/ai/plant-photo').reply(status, body);
  const result = await renderScreen(<WeeklyPhotoScreen />, {
    snapshot: buildGarden([PLANT]),
    params: { plantId: PLANT.id },
  });
  await act(async () => fireEvent.press(screen.getByText('Take a photo')));
  return result;
}

describe('WeeklyPhotoScreen', () => {
  it('keeps the photo queued when the analysis fails', async () => {
    const { store, services } = await takePhotoWithResponse(503, { code: 'ai_unavailable' });

    await screen.findByText('Coach is unavailable');

    expect(store.getState().account.photoQueue.pending).toHaveLength(1);
    expect(services.photos.deletePhoto).not.toHaveBeenCalled();
  });

  it('deletes the file of a rejected photo only once it is discarded', async () => {
    const { services } = await takePhotoWithResponse(422, { code: 'unusable_photo', reason: 'dark' });
    await screen.findByText('A little too dark');
    expect(services.photos.deletePhoto).not.toHaveBeenCalled();

    fireEvent.press(screen.getByText('Discard photo'));

    await screen.findByText('Show us the leaves');
    expect(services.photos.deletePhoto).toHaveBeenCalledTimes(1);
  });
});

it('shows earlier photos after a downgrade to Free', async () => {
  const plant = { ...PLANT, lastPhotoOn: '2027-05-04' };
  const photo = {
    id: 'photo',
    key: 'media-key',
    localDate: '2027-05-04',
    score: 82,
    findings: [],
    anomaly: false,
  };
  api.onGet(`/plants/${plant.id}/photos`).reply(200, [photo]);

  await renderScreen(<PlantHealthSection plant={plant} />, { snapshot: buildGarden([plant], 'free') });

  expect(await screen.findByRole('button', { name: '4 May, score 82' })).toBeOnTheScreen();
});

describe('WeeklyPhotoTasks', () => {
  it('asks for no photo of a plant that has probably finished', async () => {
    await renderScreen(<WeeklyPhotoTasks />, {
      snapshot: buildGarden([{ ...PLANT, plantedOn: '2026-05-01' }]),
    });

    expect(screen.queryByText('Weekly photos')).toBeNull();
  });

  it('renders two rows for 1,000 plants', async () => {
    const plants = Array.from({ length: 1000 }, (_, index) => ({ ...PLANT, id: `plant-${index}` }));

    await renderScreen(<WeeklyPhotoTasks />, { snapshot: buildGarden(plants) });

    expect(screen.getAllByText('Tomato')).toHaveLength(2);
  });

  it('renders nothing on the Free tier', async () => {
    await renderScreen(<WeeklyPhotoTasks />, { snapshot: buildGarden([PLANT], 'free') });

    expect(screen.queryByText('Weekly photos')).toBeNull();
  });
});
