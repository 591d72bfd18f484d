import Check from 'lucide-react-native/icons/check';
import type {JSX} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../../hooks/useTheme';
import {useActiveHost, useIsOnline} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {Card} from '../../ui/Card';
import {GroupHeading} from '../../ui/GroupHeading';
import {Icon, type Glyph} from '../../ui/Icon';
import {RowBadge} from '../../ui/RowBadge';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

interface Props {
  title: string;
  options: readonly {host: string; label: string | null; glyph: Glyph}[];
  onSelect: (host: string) => void;
}

/** A titled card of hosts, with a check mark on the active one. */
export function HostList({title, options, onSelect}: Props): JSX.Element {
  const styles = useStyles();
  const activeHost = useActiveHost();
  const isOnline = useIsOnline();
  return (
    <View>
      <GroupHeading title={title} />
      <Card isFlush>
        {options.map(({host, label, glyph}, index) => (
          <Touchable
            key={host}
            aria-label={`Ping ${label === null ? host : `${label}, ${host}`}`}
            aria-selected={host === activeHost}
            disabled={!isOnline}
            onPress={() => onSelect(host)}
            style={[styles.row, index > 0 && styles.separated]}>
            <RowBadge>
              <Icon glyph={glyph} size={18} />
            </RowBadge>
            <View style={styles.text}>
              <Typography isBold isMono={label === null} numberOfLines={1}>
                {label ?? host}
              </Typography>
              {label !== null && (
                <Typography
                  size="small"
                  color="textSecondary"
                  isMono
                  numberOfLines={1}>
                  {host}
                </Typography>
              )}
            </View>
            {host === activeHost && <Icon glyph={Check} />}
          </Touchable>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: METRICS.cardPadding,
    paddingVertical: 10,
  },
  separated: {borderTopWidth: 1, borderTopColor: colors.separator},
  text: {flex: 1},
}));
