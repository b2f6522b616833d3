import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../ui/icon';
import { DirectionView } from '../../../ui/layout';
import { RADIUS, SPACE, useTheme } from '../../../ui/theme';

const ACTION_WIDTH = 104;

interface SwipeToDeleteProps {
  /** Called when the row is released past half of the action's width. The row then closes. */
  onSwipe: () => void;
  /** The row must ignore presses while `isSwiping`: the release would otherwise count as one. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactNode {
  const { colors, direction } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const renderAction = (): ReactNode => (
    <View aria-hidden style={styles.action}>
      <View style={[styles.badge, { backgroundColor: colors.error }]}>
        <Icon glyph={Trash} color="onError" />
      </View>
    </View>
  );

  // Swipeable measures its actions from the left edge, so it must be laid out left to right.
  return (
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeable}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableWillClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={onSwipe}
        onSwipeableOpen={() => swipeable.current?.close()}
      >
        <DirectionView direction={direction}>{children(isSwiping)}</DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, paddingHorizontal: SPACE.s },
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
