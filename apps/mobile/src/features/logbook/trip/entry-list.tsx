import { isSameClockDay, listCredits, type LogEntry } from '@seasick/core/logbook';
import Anchor from 'lucide-react-native/icons/anchor';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { sampleLogEntries } from '../../../data/log-entry-sample';
import type { TripSummary } from '../../../data/trip-repository';
import { useDatabaseQuery } from '../../../services/database-hooks';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { CreditLink } from '../../../ui/marine/credit-link';
import { QueryState } from '../../../ui/query-state';
import { SCREEN_CONTENT_STYLE } from '../../../ui/screen';
import { Heading } from '../../../ui/text';
import { EntryRow } from './entry-row';
import { TripOverview } from './trip-overview';
import { useEntryPages } from './use-entry-pages';

/** About as many points as a plot on a phone can tell apart. */
const OVERVIEW_SAMPLE_SIZE = 100;

/** The trip's overview, followed by its entries, which load page by page. */
export function EntryList({ trip }: { trip: TripSummary }): ReactNode {
  const { t } = useTranslation();
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const pagesQuery = useEntryPages(trip.id, isNewestFirst);
  const sampleQuery = useDatabaseQuery(['logbook', 'sample', trip.id], (database) =>
    sampleLogEntries(database, trip.id, OVERVIEW_SAMPLE_SIZE),
  );
  if (!pagesQuery.data) return <QueryState query={pagesQuery} />;
  if (!sampleQuery.data) return <QueryState query={sampleQuery} />;
  const entries = pagesQuery.data;
  const sample = sampleQuery.data;

  function renderEntry({ item, index }: ListRenderItemInfo<LogEntry>): ReactElement {
    const previous = entries[index - 1];
    return <EntryRow entry={item} startsDay={!previous || !isSameClockDay(previous, item)} />;
  }

  const header = (
    <Column gap="m">
      <TripOverview trip={trip} sample={sample} />
      {listCredits([...sample, ...entries]).map((credit) => (
        <CreditLink key={credit.name} credit={credit} />
      ))}
      <Row wraps style={styles.listTitle}>
        <Heading>{t('logbook.trip.entries')}</Heading>
        {entries.length > 1 && (
          <Button
            variant="plain"
            isCompact
            icon={ArrowUpDown}
            label={isNewestFirst ? t('logbook.trip.newestFirst') : t('logbook.trip.oldestFirst')}
            onPress={() => setIsNewestFirst(!isNewestFirst)}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={5}
      windowSize={7}
      onEndReached={() => void pagesQuery.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={entries.length > 0 ? header : null}
      ListFooterComponent={pagesQuery.isError ? <QueryState query={pagesQuery} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={Anchor}
          title={t('logbook.trip.emptyTitle')}
          message={t('logbook.trip.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ listTitle: { justifyContent: 'space-between' } });
