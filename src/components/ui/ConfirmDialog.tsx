import type {JSX} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {Button} from './Button';
import {Typography} from './Typography';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It shows for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View testID="confirm-dialog" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false}>
            <Typography role="heading" size="large" isBold>
              {title}
            </Typography>
            <Typography color="textSecondary" style={styles.message}>
              {message}
            </Typography>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              testID="confirm-button"
              label={confirmLabel}
              variant="destructive"
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: 20,
    padding: 20,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  message: {marginTop: 6},
  buttons: {flexDirection: 'row', gap: METRICS.cardGap},
  button: {flex: 1, paddingHorizontal: 8},
}));
