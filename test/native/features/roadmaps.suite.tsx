import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { createFixedRecommender } from '../../support/fixedRecommender';
import { setDeviceOnline } from '../fakes/netInfo';
import { renderApp, setUpAppServer } from '../renderApp';

const BUILDER_PATH = '/roadmap/new?sourceBookId=frankenstein';

const recommender = createFixedRecommender(['dracula', 'emma']);
const server = setUpAppServer({ ports: { recommender } });

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the builder saves the order that the step menu sets', async () => {
  const reader = await server.createReader();
  await renderApp({ reader, path: BUILDER_PATH });

  await pressButton('Options for Dracula');
  await pressButton('Move up');
  await pressButton('Save roadmap');

  await screen.findByText('Start Dracula');
  expect((await reader.api.listRoadmaps()).items).toMatchObject([
    { steps: [{ bookId: 'dracula' }, { bookId: 'frankenstein' }, { bookId: 'emma' }] },
  ]);
});

test('a failed generation can be retried', async () => {
  jest.spyOn(recommender, 'recommendPath').mockRejectedValueOnce(new Error('Unavailable'));
  await renderApp({ reader: await server.createReader(), path: BUILDER_PATH });
  await screen.findByText("Couldn't build a roadmap, try again");

  await pressButton('Try again');

  expect(await screen.findByLabelText('Step 2: Dracula')).toBeOnTheScreen();
});

test('a failed save keeps the typed title', async () => {
  await renderApp({ reader: await server.createReader(), path: BUILDER_PATH });
  fireEvent.changeText(await screen.findByLabelText('Roadmap name'), 'Monsters');
  setDeviceOnline(false);

  await pressButton('Save roadmap');

  await waitFor(() =>
    expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: "Couldn't save" })),
  );
  expect(screen.getByLabelText('Roadmap name')).toHaveDisplayValue('Monsters');
});

test('a roadmap and its statuses survive an offline restart', async () => {
  const reader = await server.createReader();
  const { id } = await reader.api.createRoadmap({ title: 'Austen', steps: [{ bookId: 'emma' }] });
  await renderApp({ reader, path: `/roadmap/${id}` });
  await screen.findByText('Planned');
  setDeviceOnline(false);
  await pressButton('Start Emma');
  await screen.findByText('Continue Emma');

  await renderApp({ path: `/roadmap/${id}` });

  expect(await screen.findByText('Reading')).toBeOnTheScreen();
});
