import { type Boat, type Sea, toDegrees, wrapDegrees } from '@seasick/core';
import { HEADING_STEP_DEG } from '@seasick/core/planning';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { useFormatter } from '../../../i18n/formatter';
import { Figure } from '../../../ui/layout';
import { BoatMark } from '../../../ui/marine/compass-marks';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { DIAL_SIZE, DIAL_VIEW_BOX, DialFace } from './dial-face';
import { rateAllHeadings } from './dial-sectors';

/** A drag turns the dial once it has moved this far sideways. A vertical one scrolls the page. */
const DRAG_THRESHOLD = 6;
/** It ends short of the wave arrow. */
const POINTER_LENGTH = 90;

function createTurnGesture(onTurn: (headingDeg: number) => void): ComposedGesture {
  function turnTowards({ x, y }: { x: number; y: number }): void {
    const angleDeg = toDegrees(Math.atan2(x - DIAL_SIZE / 2, DIAL_SIZE / 2 - y));
    onTurn(wrapDegrees(Math.round(angleDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG));
  }
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(turnTowards),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(turnTowards),
  );
}

interface HeadingDialProps {
  sea: Sea;
  boat: Boat;
  headingDeg: number;
  onTurn: (headingDeg: number) => void;
}

export function HeadingDial({ sea, boat, headingDeg, onTurn }: HeadingDialProps): ReactNode {
  const { t } = useTranslation();
  const { formatDirection, formatScore } = useFormatter();
  const courses = useMemo(() => rateAllHeadings(sea, boat), [sea, boat]);
  const gesture = useMemo(() => createTurnGesture(onTurn), [onTurn]);
  const best = courses.reduce((a, b) =>
    b.comfort.weightedAccel < a.comfort.weightedAccel ? b : a,
  );
  const worst = courses.reduce((a, b) =>
    b.comfort.weightedAccel > a.comfort.weightedAccel ? b : a,
  );
  const label = t('plan.dial.label', {
    worstScore: formatScore(worst.comfort.score),
    worstHeading: formatDirection(worst.boat.headingDeg),
    bestScore: formatScore(best.comfort.score),
    bestHeading: formatDirection(best.boat.headingDeg),
  });

  return (
    <>
      <Text variant="caption" color="secondary">
        {t(boat.speedKn === 0 ? 'plan.dial.stoppedHint' : 'plan.dial.hint')}{' '}
        {courses.some(({ hazards }) => hazards.length > 0) && t('plan.dial.hazardHint')}
      </Text>
      <GestureHandlerRootView style={styles.dial}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <Figure label={label} collapsable={false}>
            <DialFace sea={sea} courses={courses} />
            {/* Rotating the wrapper is cheap. Changing an SVG redraws its bitmap on Android. */}
            <View
              style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${headingDeg}deg` }] }]}
            >
              <Pointer />
            </View>
          </Figure>
        </GestureDetector>
      </GestureHandlerRootView>
    </>
  );
}

const Pointer = memo(function Pointer(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={DIAL_VIEW_BOX}>
      <Path d={`M0-27V${-POINTER_LENGTH}`} stroke={colors.card} strokeWidth={6} />
      <Path d={`M0-24V${-POINTER_LENGTH}`} stroke={colors.text} strokeWidth={2.5} />
      <Circle
        cy={-POINTER_LENGTH}
        r={9}
        fill={colors.text}
        stroke={colors.card}
        strokeWidth={1.5}
      />
      <BoatMark headingDeg={0} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  // The rotated pointer's corners would otherwise widen the page.
  dial: { width: DIAL_SIZE, alignSelf: 'center', overflow: 'hidden' },
});
