import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { goBack, useRouteParams } from '../../../services/navigation';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { QueryState } from '../../../ui/query-state';
import { Screen, SCREEN_CONTENT_STYLE } from '../../../ui/screen';
import { type EntrySourceParams, useEntrySource, useTrips } from '../queries';
import { TripNameDialog } from '../trip-name-dialog';
import { TripCard } from './trip-card';

/** Asks which trip a prediction or measurement belongs to. It stores nothing itself. */
export function AddToTripScreen(): ReactNode {
  const { t } = useTranslation();
  const sourceParams = useRouteParams<EntrySourceParams>();
  const sourceQuery = useEntrySource(sourceParams);
  const tripsQuery = useTrips();
  const [isNaming, setIsNaming] = useState(false);
  const header = { title: t('logbook.addToTrip.title'), onBack: () => goBack('/logbook') };

  function openEditor(tripParams: { tripId: string } | { newTripName: string }): void {
    setIsNaming(false);
    router.replace({ pathname: '/entry', params: { ...sourceParams, ...tripParams } });
  }

  if (!sourceQuery.data || !tripsQuery.data) {
    return (
      <Screen {...header}>
        <QueryState query={sourceQuery.data ? tripsQuery : sourceQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      layout="fill"
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('logbook.trips.new')}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      <FlatList
        data={tripsQuery.data}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: trip }) => (
          <TripCard trip={trip} onPress={() => openEditor({ tripId: trip.id })} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPen}
            title={t('logbook.trips.emptyTitle')}
            message={t('logbook.addToTrip.emptyMessage')}
          />
        }
      />
      {isNaming && (
        <TripNameDialog
          title={t('logbook.trips.new')}
          confirmLabel={t('logbook.addToTrip.continue')}
          onSubmit={(newTripName) => openEditor({ newTripName })}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
