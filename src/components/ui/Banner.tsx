import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useColors} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {Icon, type Glyph} from './Icon';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

interface Props {
  glyph: Glyph;
  title: string;
  detail?: string;
  tone?: 'error' | 'neutral';
  action?: {label: string; onPress: () => void};
}

export function Banner({
  glyph,
  title,
  detail,
  tone = 'error',
  action,
}: Props): JSX.Element {
  const colors = useColors();
  const color = tone === 'error' ? 'criticalText' : 'textPrimary';
  const backgroundColor =
    tone === 'error' ? colors.errorBackground : colors.surface;
  useAnnouncement(title);
  return (
    <View style={[styles.banner, {backgroundColor}]}>
      <Icon glyph={glyph} size={18} color={color} />
      <View style={styles.text}>
        <Typography size="small" color={color} isBold>
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography size="small" color="textSecondary">
            {detail}
          </Typography>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Typography size="small" isBold isDense style={styles.actionLabel}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: METRICS.cardPadding,
    borderRadius: METRICS.radius,
  },
  text: {flex: 1, paddingVertical: 10},
  action: {maxWidth: '28%'},
  actionLabel: {textAlign: 'right'},
});
