import Star from 'lucide-react-native/icons/star';
import type {JSX} from 'react';
import {isFavoriteHost} from '../../../domain/favorite';
import {parseHost} from '../../../domain/host';
import {useAppStores, useFavorites} from '../../../hooks/useAppStores';
import type {HostForm} from '../../../hooks/useHostForm';
import {IconButton} from '../../ui/IconButton';

export function FavoriteButton({form}: {form: HostForm}): JSX.Element {
  const {favoritesStore} = useAppStores();
  const isFavorite = isFavoriteHost(useFavorites(), parseHost(form.text) ?? '');

  function toggleFavorite() {
    const host = form.validateText();
    if (host !== null) {
      favoritesStore.getState().toggleFavorite(host);
    }
  }

  return (
    <IconButton
      testID="favorite-button"
      label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
      glyph={Star}
      color={isFavorite ? 'textPrimary' : 'textSecondary'}
      isFilled={isFavorite}
      onPress={toggleFavorite}
    />
  );
}
