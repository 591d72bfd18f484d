import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import {useState, type JSX} from 'react';
import {View} from 'react-native';
import {truncateLabel, type FavoriteHost} from '../../../domain/favorite';
import {useAppStores} from '../../../hooks/useAppStores';
import {useLeaveEffect} from '../../../hooks/useLeaveEffect';
import {createThemedStyles} from '../../../hooks/useTheme';
import {METRICS} from '../../../styles/theme';
import {FormRow} from '../../ui/FormPage';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {TextField} from '../../ui/TextField';
import {Typography} from '../../ui/Typography';
import {RowBadge} from '../../ui/RowBadge';
import {ROW_STYLE} from './rowStyle';

interface Props {
  favorite: FavoriteHost;
  onDone: () => void;
}

/** Replaces a favorite's row, and saves the label however the editing ends. */
export function LabelEditor({favorite, onDone}: Props): JSX.Element {
  const styles = useStyles();
  const {favoritesStore} = useAppStores();
  const [text, setText] = useState(favorite.label ?? '');

  function saveLabel() {
    favoritesStore.getState().setFavoriteLabel(favorite.id, text);
    onDone();
  }

  useLeaveEffect(saveLabel);

  return (
    <FormRow isActive style={[ROW_STYLE, styles.row]}>
      <RowBadge>
        <Icon glyph={Star} size={18} />
      </RowBadge>
      <View style={styles.fields}>
        <TextField
          testID="label-input"
          aria-label={`Label for ${favorite.host}`}
          placeholder="Label"
          value={text}
          onChangeText={newText => setText(truncateLabel(newText))}
          onSubmitEditing={saveLabel}
          onBlur={saveLabel}
          enterKeyHint="done"
          autoComplete="off"
          autoFocus
          style={styles.input}
        />
        <Typography size="small" color="textSecondary" isMono numberOfLines={1}>
          {favorite.host}
        </Typography>
      </View>
      <IconButton label="Save label" glyph={Check} onPress={saveLabel} />
    </FormRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {paddingRight: 6},
  fields: {flex: 1, gap: 4},
  input: {
    height: METRICS.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.textPrimary,
    borderRadius: 10,
    backgroundColor: colors.controlBackground,
  },
}));
