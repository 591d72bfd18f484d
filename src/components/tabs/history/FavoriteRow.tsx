import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FavoriteHost} from '../../../domain/favorite';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Typography} from '../../ui/Typography';
import {RowBadge} from '../../ui/RowBadge';
import {ROW_STYLE} from './rowStyle';
import {SwipeRow} from './SwipeRow';

interface Props {
  favorite: FavoriteHost;
  isOpen: boolean;
  onOpen: (favoriteId: string) => void;
  onClose: (favoriteId: string) => void;
  onPress: () => void;
  onEdit: () => void;
  onRemove: () => void;
}

export function FavoriteRow({
  favorite: {id, host, label},
  onEdit,
  onRemove,
  ...swipeProps
}: Props): JSX.Element {
  const hasLabel = label !== null;
  return (
    <SwipeRow
      testID={`favorite-row-${id}`}
      aria-label={hasLabel ? `${label}, ${host}` : host}
      accessibilityHint="Pings this host"
      itemId={id}
      actionLabel="Remove"
      onAction={onRemove}
      style={[ROW_STYLE, styles.row]}
      trailing={
        <IconButton
          label={`Edit label for ${host}`}
          glyph={Pencil}
          size={18}
          color="textSecondary"
          onPress={onEdit}
          style={styles.editButton}
        />
      }
      {...swipeProps}>
      <RowBadge>
        <Icon glyph={Star} size={18} />
      </RowBadge>
      <View style={styles.text}>
        <Typography isBold isMono={!hasLabel} numberOfLines={2}>
          {label ?? host}
        </Typography>
        <Typography
          size="small"
          color="textSecondary"
          isMono={hasLabel}
          numberOfLines={1}>
          {hasLabel ? host : 'No label'}
        </Typography>
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: {paddingRight: 0},
  text: {flex: 1},
  editButton: {alignSelf: 'stretch', width: 56},
});
