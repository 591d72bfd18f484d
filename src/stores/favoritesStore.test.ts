import {flushPromises} from '../../test/fakes/VirtualClock';
import type {StorageHarness} from '../../test/fixtures/storageHarness';
import {launchStorage} from '../../test/fixtures/storageHarness';

const FAVORITE = {
  id: 'router',
  host: 'router',
  label: 'Home',
  createdAt: '2027-01-09T08:00:00.000Z',
};
const VALUES = {favorites: JSON.stringify([FAVORITE])};

function getHosts(app: StorageHarness): string[] {
  return app.favoritesState.favorites.map(favorite => favorite.host);
}

it('keeps an added favorite after a restart', async () => {
  const app = await launchStorage(VALUES);
  app.favoritesState.toggleFavorite('192.0.2.1');
  expect(getHosts(await app.restart())).toEqual(['router', '192.0.2.1']);
});

it('removes a favorite when its host is toggled', async () => {
  const app = await launchStorage(VALUES);
  app.favoritesState.toggleFavorite('router');
  expect(getHosts(await app.restart())).toEqual([]);
});

it('removes a favorite by ID', async () => {
  const app = await launchStorage(VALUES);
  app.favoritesState.removeFavorite(FAVORITE.id);
  expect(getHosts(await app.restart())).toEqual([]);
});

it.each([
  [' 自宅 ', '自宅'],
  ['', null],
])('stores the label "%s" as %s', async (text, label) => {
  const app = await launchStorage(VALUES);
  app.favoritesState.setFavoriteLabel(FAVORITE.id, text);
  expect((await app.restart()).favoritesState.favorites).toEqual([
    {...FAVORITE, label},
  ]);
});

it('merges favorites added after a failed read without duplicates', async () => {
  const app = await launchStorage(VALUES, {failsReads: true});
  app.favoritesState.toggleFavorite('192.0.2.1');
  app.favoritesState.toggleFavorite('router');
  await flushPromises();
  app.keyValueStore.failsReads = false;
  app.storageStatus.retry();
  expect(getHosts(await app.restart())).toEqual(['router', '192.0.2.1']);
});

it('skips an unreadable favorite and leaves it in storage', async () => {
  const values = {favorites: JSON.stringify([{host: 7}, FAVORITE])};
  const app = await launchStorage(values);
  expect(getHosts(app)).toEqual(['router']);
  expect(app.keyValueStore.getSnapshot()).toEqual(values);
});
