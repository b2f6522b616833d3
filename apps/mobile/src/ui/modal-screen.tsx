import { type ComponentProps, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from './layout';
import { Modal } from './modal';
import { Screen } from './screen';
import { useTheme } from './theme';
import { BackOverrideContext } from './use-back-override';

/** A `Screen` over the whole window, for a picker that returns a value. Visible while mounted. */
export function ModalScreen(
  props: ComponentProps<typeof Screen> & { onBack: () => void },
): ReactNode {
  const { direction } = useTheme();
  const [backOverride, setBackOverride] = useState<{ onBack: () => void } | null>(null);
  const overrideBack = useCallback((onBack: () => void) => {
    setBackOverride({ onBack });
    return () => setBackOverride(null);
  }, []);

  return (
    <Modal aria-label={props.title} onRequestClose={backOverride?.onBack ?? props.onBack}>
      {/* A modal is its own native window, with its own insets. */}
      <SafeAreaProvider>
        <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
          <BackOverrideContext value={overrideBack}>
            <Screen isModal {...props} />
          </BackOverrideContext>
        </DirectionView>
      </SafeAreaProvider>
    </Modal>
  );
}
