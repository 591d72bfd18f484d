import {act, fireEvent, screen} from '@testing-library/react-native';
import {getRowSeqs, launchApp} from './launchApp';
import {swipeRow} from './swipeRow';

async function showFavorites(app) {
  await app.pressById('tab-history');
  await app.pressByLabel('Favourites');
  return app;
}

async function launchWithFavorites(hosts = ['8.8.8.8']) {
  const app = await launchApp();
  for (const host of hosts) {
    fireEvent.changeText(screen.getByTestId('host-input'), host);
    await app.pressById('favorite-button');
  }
  return showFavorites(app);
}

async function typeLabel(app, text) {
  await app.pressByLabel('Edit label for 8.8.8.8');
  fireEvent.changeText(screen.getByTestId('label-input'), text);
}

it('check 10: a favorite survives a restart and starts a ping', async () => {
  const firstApp = await launchWithFavorites();
  const app = await showFavorites(await firstApp.restart());
  await app.pressById('favorite-row-8.8.8.8');
  await app.advanceTime(1100);
  expect(screen.getByTestId('tab-ping')).toBeSelected();
  expect(screen.getByTestId('host-input')).toHaveDisplayValue('8.8.8.8');
  expect(getRowSeqs()).toEqual([2, 1]);
});

it('stays on the list and says why while offline', async () => {
  const app = await launchWithFavorites();
  act(() => app.networkMonitor.setOnline(false));
  await app.pressById('favorite-row-8.8.8.8');
  expect(screen.getByTestId('tab-history')).toBeSelected();
  expect(screen.getByText('No network connection')).toBeOnTheScreen();
});

it('removes a swiped favorite for good', async () => {
  const app = await launchWithFavorites();
  await swipeRow('8.8.8.8');
  await app.pressById('swipe-action');
  await showFavorites(await app.restart());
  expect(screen.getByText('No saved hosts')).toBeOnTheScreen();
});

it.each([
  ['the save button', app => app.pressByLabel('Save label')],
  [
    'submit',
    () => fireEvent(screen.getByTestId('label-input'), 'submitEditing'),
  ],
  ['blur', () => fireEvent(screen.getByTestId('label-input'), 'blur')],
  ['leaving the tab', app => app.pressById('tab-ping')],
  ['showing the sessions', app => app.pressByLabel('Sessions')],
  [
    'entering the background',
    app => act(() => app.appLifecycle.emit('background')),
  ],
])('saves a typed label on %s', async (_, finishEditing) => {
  const app = await launchWithFavorites();
  await typeLabel(app, ' Google ');
  await finishEditing(app);
  await app.advanceTime(0);
  await showFavorites(await app.restart());
  expect(screen.getByLabelText('Google, 8.8.8.8')).toBeOnTheScreen();
});

it('saves a typed label when another one is edited', async () => {
  const app = await launchWithFavorites(['8.8.8.8', '9.9.9.9']);
  await typeLabel(app, 'Google');
  await app.pressByLabel('Edit label for 9.9.9.9');
  expect(screen.getByText('Google')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label for 9.9.9.9')).toBeOnTheScreen();
});

it('limits a label to 40 characters while typing', async () => {
  await typeLabel(await launchWithFavorites(), '🎮'.repeat(41));
  expect(screen.getByTestId('label-input')).toHaveDisplayValue('🎮'.repeat(40));
});
