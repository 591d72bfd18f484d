import type {StoreApi} from 'zustand/vanilla';
import {createStore} from 'zustand/vanilla';
import type {FavoriteHost} from '../domain/favorite';
import {isFavoriteHost, normalizeLabel} from '../domain/favorite';
import type {Clock} from '../services/Clock';
import type {RecordRepository} from '../storage/RecordRepository';
import type {StorageQueue} from '../storage/StorageQueue';

type Favorites = readonly FavoriteHost[];

export interface FavoritesState {
  /** In the order in which they were added. */
  favorites: Favorites;
  /** `host` must be normalized. */
  toggleFavorite: (host: string) => void;
  removeFavorite: (id: string) => void;
  /** Trims and truncates `text`. Blank text removes the label. */
  setFavoriteLabel: (id: string, text: string) => void;
}

export type FavoritesStore = StoreApi<FavoritesState>;

export function createFavoritesStore(
  repository: RecordRepository<Favorites>,
  queue: StorageQueue,
  clock: Clock,
): FavoritesStore {
  function updateFavorites(update: (favorites: Favorites) => Favorites): void {
    repository.updateValue(update);
    queue.requestSync();
  }

  function addFavorite(host: string): void {
    const createdAt = new Date(clock.getWallTimeMs()).toISOString();
    // The update can run again on stored favorites that already include `host`.
    updateFavorites(favorites =>
      isFavoriteHost(favorites, host)
        ? favorites
        : [...favorites, {id: host, host, label: null, createdAt}],
    );
  }

  function removeFavorite(id: string): void {
    updateFavorites(favorites =>
      favorites.filter(favorite => favorite.id !== id),
    );
  }

  const store = createStore<FavoritesState>(() => ({
    favorites: repository.value,
    toggleFavorite(host) {
      const favorite = repository.value.find(item => item.host === host);
      if (favorite) {
        removeFavorite(favorite.id);
      } else {
        addFavorite(host);
      }
    },
    removeFavorite,
    setFavoriteLabel(id, text) {
      const label = normalizeLabel(text);
      updateFavorites(favorites =>
        favorites.map(favorite =>
          favorite.id === id ? {...favorite, label} : favorite,
        ),
      );
    },
  }));
  repository.changes.subscribe(() => {
    store.setState({favorites: repository.value});
  });
  return store;
}
