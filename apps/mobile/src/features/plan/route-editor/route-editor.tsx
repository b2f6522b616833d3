import {
  listLegs,
  type Passage,
  sampleRoute,
  sumDistancesM,
  WAYPOINT_COUNT,
} from '@seasick/core/planning';
import { router } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { PositionPicker } from '../../../map/position-picker';
import { goBack } from '../../../services/navigation';
import { Button, IconButton } from '../../../ui/button';
import { ButtonRow, Column } from '../../../ui/layout';
import { LiveText } from '../../../ui/live-text';
import { Screen } from '../../../ui/screen';
import { TOUCH_SIZE } from '../../../ui/theme';
import { UnsavedChangesGuard } from '../../../ui/unsaved-changes-guard';
import { useIsKeyboardVisible } from '../../../ui/use-is-keyboard-visible';
import { createRouteDraft, reduceRouteDraft, type RouteDraft } from './route-draft';
import { SavePassageDialog } from './save-passage-dialog';

export function RouteEditor({ passage }: { passage: Passage | null }): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [draft, dispatch] = useReducer(
    reduceRouteDraft,
    createRouteDraft(passage?.waypoints ?? []),
  );
  const [isNaming, setIsNaming] = useState(false);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { waypoints, selectedIndex } = draft;
  const segments = sampleRoute(waypoints);

  // Navigates from an effect, because the guard must first render with `hasChanges` off.
  useEffect(() => {
    if (savedId !== null) router.dismissTo({ pathname: '/passage', params: { id: savedId } });
  }, [savedId]);

  return (
    <Screen
      title={t('passage.editor.title')}
      layout="fill"
      onBack={() => goBack('/passages')}
      headerActions={
        <IconButton
          variant="plain"
          icon={Undo}
          label={t('passage.editor.undo')}
          isDisabled={!draft.previous}
          onPress={() => dispatch({ type: 'undone' })}
        />
      }
      // The search results need the room that the keyboard leaves.
      footer={
        !isKeyboardVisible && (
          <>
            <RouteHint draft={draft} />
            <ButtonRow>
              {selectedIndex !== null && (
                <Button
                  variant="danger"
                  label={t('passage.editor.remove')}
                  onPress={() => dispatch({ type: 'removed' })}
                />
              )}
              <Button
                variant="primary"
                label={t('common.done')}
                isDisabled={segments.length === 0}
                onPress={() => setIsNaming(true)}
              />
            </ButtonRow>
          </>
        )
      }
    >
      <PositionPicker
        fitTo={passage?.waypoints}
        savesRecentSpots={false}
        lines={segments.map(({ from, to }) => ({ from, to, color: 'action' }))}
        markers={waypoints.map((position, index) => ({
          id: String(index),
          position,
          label: String(index + 1),
          name: t('passage.editor.pin', { number: index + 1 }),
          isSelected: index === selectedIndex,
          onPress: () => dispatch({ type: 'toggled', index }),
        }))}
        onPick={(spot) => dispatch({ type: 'picked', spot })}
      />
      {isNaming && savedId === null && (
        <SavePassageDialog
          passage={passage}
          waypoints={waypoints}
          onSaved={setSavedId}
          onCancel={() => setIsNaming(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={draft.previous !== null && savedId === null} />
    </Screen>
  );
}

function RouteHint({ draft: { waypoints, selectedIndex } }: { draft: RouteDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const distanceM = sumDistancesM(listLegs(waypoints));

  function getHint(): string {
    if (selectedIndex !== null) return t('passage.editor.moveHint', { number: selectedIndex + 1 });
    if (waypoints.length === 0) return t('passage.editor.firstPinHint');
    if (waypoints.length === WAYPOINT_COUNT.max)
      return t('passage.editor.fullHint', { limit: WAYPOINT_COUNT.max });
    if (distanceM === 0) return t('passage.editor.nextPinHint');
    return t('passage.editor.summaryHint', { distance: formatQuantity('distance', distanceM) });
  }

  // Room for two lines, so that the map does not resize between taps.
  return (
    <Column style={{ minHeight: TOUCH_SIZE.min, justifyContent: 'center' }}>
      <LiveText variant="caption" isCentered>
        {getHint()}
      </LiveText>
    </Column>
  );
}
