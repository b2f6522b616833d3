import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from './layout';
import { Modal } from './modal';
import { Screen } from './screen';
import { useTheme } from './theme';

/** A `Screen` over the whole window, for a picker that returns a value. Visible while mounted. */
export function ModalScreen(
  props: ComponentProps<typeof Screen> & { onBack: () => void },
): ReactNode {
  const { direction } = useTheme();
  return (
    <Modal aria-label={props.title} onRequestClose={props.onBack}>
      {/* A modal is its own native window, with its own insets. */}
      <SafeAreaProvider>
        <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
          <Screen isModal {...props} />
        </DirectionView>
      </SafeAreaProvider>
    </Modal>
  );
}
