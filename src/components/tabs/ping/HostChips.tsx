import Router from 'lucide-react-native/icons/router';
import Star from 'lucide-react-native/icons/star';
import type {JSX} from 'react';
import {ScrollView, View} from 'react-native';
import {isFavoriteHost} from '../../../domain/favorite';
import {QUICK_PICKS, ROUTER_HOST} from '../../../domain/host';
import {useFavorites} from '../../../hooks/useAppStores';
import {createThemedStyles} from '../../../hooks/useTheme';
import {useActiveHost, useIsOnline} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

interface ChipProps {
  host: string;
  label: string | null;
  isFavorite: boolean;
  onSelect: (host: string) => void;
}

function HostChip({host, label, isFavorite, onSelect}: ChipProps): JSX.Element {
  const styles = useStyles();
  const isSelected = useActiveHost() === host;
  const isOnline = useIsOnline();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      aria-label={`Ping ${label ?? host}`}
      aria-selected={isSelected}
      disabled={!isOnline && !isSelected}
      onPress={() => onSelect(host)}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isFavorite && <Icon glyph={Star} size={13} color={color} isFilled />}
        {host === ROUTER_HOST && (
          <Icon glyph={Router} size={14} color={color} />
        )}
        <Typography
          size="small"
          color={color}
          isMono={label === null && host !== ROUTER_HOST}
          isDense
          numberOfLines={1}
          style={styles.label}>
          {label ?? host}
        </Typography>
      </View>
    </Touchable>
  );
}

/** The built-in hosts, then the favorites. A starred built-in appears once. */
export function HostChips({
  onSelect,
}: Pick<ChipProps, 'onSelect'>): JSX.Element {
  const styles = useStyles();
  const favorites = useFavorites();
  const hosts = new Set([...QUICK_PICKS, ...favorites].map(({host}) => host));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {Array.from(hosts, host => (
        <HostChip
          key={host}
          host={host}
          label={favorites.find(item => item.host === host)?.label ?? null}
          isFavorite={isFavoriteHost(favorites, host)}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {gap: 6, paddingHorizontal: METRICS.pageMargin},
  chip: {
    height: 34,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: METRICS.pillRadius,
    backgroundColor: colors.controlBackground,
  },
  selectedChip: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
