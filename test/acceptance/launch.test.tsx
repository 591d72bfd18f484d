import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/fakeServices';
import {launchApp} from './launchApp';

afterEach(() => jest.restoreAllMocks());

it('keeps the splash screen until the settings are read', async () => {
  const services = createFakeServices();
  services.keyValueStore.interceptCall = () => 'hang';
  const app = await launchApp(services);
  expect(app.systemUi.isSplashScreenVisible).toBe(true);
});

it('opens although storage cannot be read', async () => {
  const services = createFakeServices();
  services.keyValueStore.failsReads = true;
  const app = await launchApp(services);
  expect(app.systemUi.isSplashScreenVisible).toBe(false);
  expect(screen.getByText("Couldn't read saved data")).toBeOnTheScreen();
});

it('recovers from a rendering error with the session still running', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp();
  await app.startPing('192.0.2.1');
  const {favoritesStore} = app.stores;
  act(() => favoritesStore.setState({favorites: null}));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  act(() => favoritesStore.setState({favorites: []}));
  await app.advanceTime(1100);
  await app.pressElement(screen.getByText('Try again'));
  expect(screen.getByTestId('reply-row-2')).toBeOnTheScreen();
});
