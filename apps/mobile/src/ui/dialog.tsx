import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { ButtonRow, DirectionView } from './layout';
import { Modal } from './modal';
import { Text } from './text';
import { SPACE, useTheme } from './theme';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Fields or banners, shown above the buttons. */
  children?: ReactNode;
}

/** A confirmation dialog. It is visible while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();

  function cancelUnlessBusy(): void {
    if (!isBusy) onCancel();
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={cancelUnlessBusy}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.backdrop}>
          <DirectionView direction={direction} style={styles.dialog}>
            <Card title={title}>
              {message !== undefined && <Text>{message}</Text>}
              {children}
              <ButtonRow>
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  isDisabled={isBusy}
                  onPress={onCancel}
                />
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'primary'}
                  isBusy={isBusy}
                  onPress={onConfirm}
                />
              </ButtonRow>
            </Card>
          </DirectionView>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: 64,
  },
  dialog: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
