import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {
  advanceTime,
  getControl,
  launchApp,
  pressControls,
  queryControl,
  renderApp,
} from '../../appDriver';
import storageFormat1 from '../../fixtures/storageFormat1.json';
import {createTestServices} from '../../standIns';
import {listRowTitles} from '../itemDriver';
import {listPlayedSources} from '../playerRequests';

const grandmother = getItem('word_family_09');
const recording = storageFormat1['boliye/recordings'].data.phrase_greetings_01;

const createFixtureServices = () => {
  // Offline, so that premium access can come only from the stored entitlement.
  const services = createTestServices({isOnline: false});
  Object.entries(storageFormat1).forEach(([key, value]) =>
    services.storage.values.set(key, JSON.stringify(value)),
  );
  services.files.entries.set(recording.filePath, {bytes: recording.bytes});
  return services;
};

describe('with data in storage format 1', () => {
  test('Favorites lists the saved items', async () => {
    await renderApp(createFixtureServices());
    await pressControls('Favorites, 2 saved');

    expect(listRowTitles()).toEqual(['Hello', grandmother.english]);
  });

  test('the recording plays', async () => {
    const {player} = await renderApp(createFixtureServices());
    await pressControls('Greetings', 'Hello', 'Play my recording');

    expect(listPlayedSources(player)).toEqual([
      {uri: `file:///documents/${recording.filePath}`},
    ]);
  });

  test('the settings apply', async () => {
    const {speech} = await renderApp(createFixtureServices());
    await pressControls(/^Continue/, 'Play');

    expect(screen.queryByText(grandmother.roman)).toBeNull();
    expect(speech.requests).toMatchObject([
      {text: grandmother.hindi, rate: 0.75},
    ]);
  });

  test('premium categories are unlocked', async () => {
    await renderApp(createFixtureServices());

    expect(screen.getAllByLabelText(/, 30 phrases[^,]*$/)).toHaveLength(30);
  });

  test('Home shows the learning progress', async () => {
    await renderApp(createFixtureServices());

    expect(getControl('Greetings, 30 phrases · 1 learned')).toBeOnTheScreen();
  });

  test('Practice shows the quiz score', async () => {
    await renderApp(createFixtureServices());
    await pressControls('Greetings', 'Practice');

    expect(getControl('Listen & pick meaning')).toHaveTextContent(/9\D+10/);
  });
});

test('a failed read shows Retry, which opens the stored data', async () => {
  const services = createFixtureServices();
  services.storage.shouldFailReads = true;
  await renderApp(services);
  expect(screen.getByText('Couldn’t open your saved data')).toBeOnTheScreen();

  services.storage.shouldFailReads = false;
  await pressControls('Retry');
  expect(getControl('Favorites, 2 saved')).toBeOnTheScreen();
});

test('data of a newer version asks for an update', async () => {
  const services = createFixtureServices();
  services.storage.values.set('boliye/favorites', '{"version":2,"data":[]}');
  await renderApp(services);

  expect(screen.getByText('Boliye needs an update')).toBeOnTheScreen();
  expect(queryControl('Greetings')).toBeNull();
});

test('a corrupt collection is reported, and the app opens with the others', async () => {
  const services = createFixtureServices();
  services.storage.values.set('boliye/recordings', '{"version":1,"da');
  await renderApp(services);

  expect(screen.getByText(/^Some saved data was damaged/)).toBeOnTheScreen();
  expect(getControl('Favorites, 2 saved')).toBeOnTheScreen();
});

test('a failed write is reported until a retry succeeds', async () => {
  const {storage} = await launchApp();
  storage.shouldFailWrites = true;
  await pressControls('Greetings', 'Add to favorites: Hello');
  expect(screen.getByText(/changes aren’t saved yet/)).toBeOnTheScreen();

  storage.shouldFailWrites = false;
  await advanceTime(5000);
  expect(screen.queryByText(/changes aren’t saved yet/)).toBeNull();
});
