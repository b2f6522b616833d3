import type { Position } from '@seasick/core';
import { formatPosition, parsePosition } from '@seasick/core/geo';
import { setDraftPosition, setDraftPositionText } from '@seasick/core/logbook';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationFailureBanner } from '../../../map/location-failure-banner';
import { PickPositionModal } from '../../../map/pick-position-modal';
import { useCurrentPosition } from '../../../map/use-current-position';
import { Button } from '../../../ui/button';
import { ButtonRow, Column } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import type { DraftProps } from './draft-props';
import { PlaceName } from './place-name';

export function PositionField({
  draft,
  updateDraft,
  showsRequiredError,
}: DraftProps & { showsRequiredError: boolean }): ReactNode {
  const { t } = useTranslation();
  const gps = useCurrentPosition();
  const [isFocused, setIsFocused] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { position, positionText, place } = draft;

  function getError(): string | undefined {
    if (position) return undefined;
    if (!positionText?.trim())
      return showsRequiredError ? t('logbook.entry.positionRequired') : undefined;
    const result = parsePosition(positionText);
    if (result.ok) return undefined;
    // A valid position has these errors until enough of it has been typed.
    const isIncomplete = result.error === 'invalidFormat' || result.error === 'ambiguousPair';
    return isFocused && isIncomplete ? undefined : t(`map.positionErrors.${result.error}`);
  }

  function selectPosition(selected: Position): void {
    updateDraft((current) => setDraftPosition(current, selected));
  }

  // Typing and opening the map cancel the GPS request, so that a late fix cannot replace the choice.
  function editText(text: string): void {
    gps.cancelRequest();
    updateDraft((current) => setDraftPositionText(current, text));
  }

  function openMap(): void {
    gps.cancelRequest();
    setIsMapOpen(true);
  }

  return (
    <Column gap="s">
      <TextField
        label={t('logbook.entry.position')}
        hint={position ? undefined : t('logbook.entry.positionHint')}
        value={positionText ?? (position ? formatPosition(position) : '')}
        error={getError()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.input}
        onChangeText={editText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {position && <PlaceName position={position} storedPlace={place} />}
      <ButtonRow>
        <Button
          isCompact
          icon={LocateFixed}
          label={t('logbook.entry.useGps')}
          isBusy={gps.isPending}
          onPress={() => gps.requestPosition(selectPosition)}
        />
        <Button isCompact icon={MapIcon} label={t('logbook.entry.pickOnMap')} onPress={openMap} />
      </ButtonRow>
      {gps.failure && <LocationFailureBanner failure={gps.failure} onDismiss={gps.cancelRequest} />}
      {isMapOpen && (
        <PickPositionModal
          position={position}
          onPick={selectPosition}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </Column>
  );
}

// Latitude comes first in right-to-left languages too.
const styles = StyleSheet.create({ input: { writingDirection: 'ltr' } });
