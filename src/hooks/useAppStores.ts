import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {FavoriteHost} from '../domain/favorite';
import type {Settings} from '../domain/settings';
import type {AppStores} from '../stores/appStores';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores requires an AppStoresContext ancestor');
  }
  return stores;
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useAppStores().settingsStore, state => state.settings[key]);
}

export function useFavorites(): readonly FavoriteHost[] {
  return useStore(useAppStores().favoritesStore, state => state.favorites);
}
