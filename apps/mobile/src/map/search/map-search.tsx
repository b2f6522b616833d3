import { normalizeNumerals, type Position } from '@seasick/core';
import { parsePosition } from '@seasick/core/geo';
import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { listRecentSpots } from '../../data/recent-spot-repository';
import { useFormatter } from '../../i18n/formatter';
import { useDatabaseQuery } from '../../services/database-hooks';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { TextField } from '../../ui/text-field';
import { MAX_CONTENT_WIDTH, SPACE, useTheme } from '../../ui/theme';
import { useBackOverride } from '../../ui/use-back-override';
import type { GazetteerPlace } from '../data/gazetteer';
import { PlaceResults } from './place-results';
import { RecentSpots } from './recent-spots';
import { usePlaceSearch } from './use-place-search';

interface MapSearchProps {
  onSelectPlace: (place: GazetteerPlace) => void;
  /** A typed position or a recent spot. */
  onSelectPosition: (position: Position) => void;
  /** The map, which the results cover while they are open. */
  children: ReactNode;
}

export function MapSearch({
  onSelectPlace,
  onSelectPosition,
  children,
}: MapSearchProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPosition } = useFormatter();
  const [text, setText] = useState('');
  const [isRecentOpen, setIsRecentOpen] = useState(false);
  const { data: recentSpots = [] } = useDatabaseQuery(['map', 'recentSpots'], listRecentSpots);
  const search = usePlaceSearch(text);
  const parsed = parsePosition(text);
  const isOpen = text !== '' || isRecentOpen;

  function closeSearch(): void {
    setText('');
    setIsRecentOpen(false);
    Keyboard.dismiss();
  }

  useBackOverride(isOpen, closeSearch);

  function selectPlace(place: GazetteerPlace): void {
    closeSearch();
    onSelectPlace(place);
  }

  function selectPosition(position: Position): void {
    closeSearch();
    onSelectPosition(position);
  }

  async function selectFirstResult(): Promise<void> {
    if (parsed.ok) return selectPosition(parsed.position);
    // The results on screen may still be those of the previous keystroke.
    const { data: [firstPlace] = [] } = await search.refetch({ cancelRefetch: false });
    if (firstPlace) selectPlace(firstPlace);
  }

  function renderAction(): ReactNode {
    if (isOpen) return <IconButton label={t('map.search.close')} icon={X} onPress={closeSearch} />;
    if (recentSpots.length === 0) return null;
    return (
      <IconButton
        label={t('map.search.recentSpots')}
        icon={Clock}
        onPress={() => setIsRecentOpen(true)}
      />
    );
  }

  function renderResults(): ReactNode {
    if (text === '') return <RecentSpots spots={recentSpots} onSelect={selectPosition} />;
    if (parsed.ok) {
      return (
        <ListRow
          icon={Crosshair}
          title={formatPosition(parsed.position)}
          subtitle={t('map.search.usePosition')}
          onPress={() => selectPosition(parsed.position)}
        />
      );
    }
    const positionError = /\d/.test(normalizeNumerals(text)) ? parsed.error : null;
    return <PlaceResults search={search} positionError={positionError} onSelect={selectPlace} />;
  }

  return (
    <Column fills>
      <View style={styles.column}>
        <TextField
          label={t('map.search.label')}
          placeholder={t('map.search.placeholder')}
          value={text}
          onChangeText={setText}
          onFocus={() => setIsRecentOpen(recentSpots.length > 0)}
          onSubmitEditing={() => void selectFirstResult()}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          actions={renderAction()}
        />
      </View>
      <Column fills>
        <Column
          fills
          accessibilityElementsHidden={isOpen}
          importantForAccessibility={isOpen ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={isOpen && styles.covered}
        >
          {children}
        </Column>
        {isOpen && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
            contentContainerStyle={styles.column}
          >
            {renderResults()}
          </ScrollView>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
  },
  covered: { pointerEvents: 'none' },
});
