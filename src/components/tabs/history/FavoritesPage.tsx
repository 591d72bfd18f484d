import Star from 'lucide-react-native/icons/star';
import {useState, type JSX} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useAppStores, useFavorites} from '../../../hooks/useAppStores';
import {createThemedStyles} from '../../../hooks/useTheme';
import {useIsOnline} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {OfflineBanner} from '../../session/OfflineBanner';
import {StorageBanner} from '../../session/StorageBanner';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {FormPage} from '../../ui/FormPage';
import {Typography} from '../../ui/Typography';
import {EmptyState} from '../../ui/EmptyState';
import {PlaceholderPage} from '../../ui/PlaceholderPage';
import {FavoriteRow} from './FavoriteRow';
import {LabelEditor} from './LabelEditor';
import {useOpenRow} from './useOpenRow';

export function FavoritesPage({
  onShowPing,
}: {
  onShowPing: () => void;
}): JSX.Element {
  const styles = useStyles();
  const {favoritesStore, sessionController} = useAppStores();
  const favorites = useFavorites();
  const {openId, openRow, closeRow, closeAnyRow} = useOpenRow();
  const [editedId, setEditedId] = useState<string | null>(null);
  const isOnline = useIsOnline();
  const hint = isOnline
    ? 'Tap a host to ping it. Swipe left to remove it.'
    : 'Connect to a network to ping these hosts.';

  function pingHost(host: string) {
    if (sessionController.start(host)) {
      onShowPing();
    } else {
      AccessibilityInfo.announceForAccessibility(hint);
    }
  }

  function startEditing(id: string) {
    closeAnyRow();
    setEditedId(id);
  }

  // An editor also finishes when another one has replaced it.
  function finishEditing(id: string) {
    setEditedId(currentId => (currentId === id ? null : currentId));
  }

  if (favorites.length === 0) {
    return (
      <PlaceholderPage header={<StorageBanner />}>
        <EmptyState
          glyph={Star}
          title="No saved hosts"
          message="Tap the star beside a host on the Ping tab to keep it here.">
          <Button label="Go to Ping" onPress={onShowPing} />
        </EmptyState>
      </PlaceholderPage>
    );
  }
  return (
    <>
      {!isOnline && (
        <View style={styles.pinnedBanner}>
          <OfflineBanner />
        </View>
      )}
      <FormPage>
        <StorageBanner />
        <Card isFlush>
          {favorites.map((favorite, index) => (
            <View key={favorite.id} style={index > 0 && styles.separated}>
              {favorite.id === editedId ? (
                <LabelEditor
                  favorite={favorite}
                  onDone={() => finishEditing(favorite.id)}
                />
              ) : (
                <FavoriteRow
                  favorite={favorite}
                  isOpen={favorite.id === openId}
                  onOpen={openRow}
                  onClose={closeRow}
                  onPress={() => pingHost(favorite.host)}
                  onEdit={() => startEditing(favorite.id)}
                  onRemove={() =>
                    favoritesStore.getState().removeFavorite(favorite.id)
                  }
                />
              )}
            </View>
          ))}
        </Card>
        <Typography size="small" color="textSecondary" style={styles.hint}>
          {hint}
        </Typography>
      </FormPage>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  pinnedBanner: {
    marginHorizontal: METRICS.pageMargin,
    marginTop: METRICS.cardGap,
  },
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
  hint: {paddingHorizontal: 4},
}));
