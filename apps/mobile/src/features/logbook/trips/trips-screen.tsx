import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { deleteTrip, type TripSummary } from '../../../data/trip-repository';
import { Button, IconButton } from '../../../ui/button';
import { DeleteDialog } from '../../../ui/delete-dialog';
import { EmptyState } from '../../../ui/empty-state';
import { QueryState } from '../../../ui/query-state';
import { Screen, SCREEN_CONTENT_STYLE } from '../../../ui/screen';
import { useTrips } from '../queries';
import { NewTripDialog } from './new-trip-dialog';
import { SwipeToDelete } from './swipe-to-delete';
import { TripCard } from './trip-card';

function openTrip(tripId: string): void {
  router.navigate({ pathname: '/logbook/[tripId]', params: { tripId } });
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const tripsQuery = useTrips();
  const [isCreating, setIsCreating] = useState(false);
  const [tripToDelete, setTripToDelete] = useState<TripSummary | null>(null);

  return (
    <Screen
      title={t('common.tabs.logbook')}
      layout="fill"
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('logbook.trips.new')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <GestureHandlerRootView>
        <FlatList
          data={tripsQuery.data}
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          renderItem={({ item: trip }) => (
            <SwipeToDelete onSwipe={() => setTripToDelete(trip)}>
              {(isSwiping) => (
                <TripCard trip={trip} onPress={isSwiping ? undefined : () => openTrip(trip.id)}>
                  <IconButton
                    variant="plain"
                    icon={Trash}
                    label={t('logbook.trips.delete', { name: trip.name })}
                    onPress={() => setTripToDelete(trip)}
                  />
                </TripCard>
              )}
            </SwipeToDelete>
          )}
          ListEmptyComponent={
            tripsQuery.data ? (
              <EmptyState
                icon={NotebookPen}
                title={t('logbook.trips.emptyTitle')}
                message={t('logbook.trips.emptyMessage')}
              />
            ) : (
              <QueryState query={tripsQuery} />
            )
          }
        />
      </GestureHandlerRootView>
      {isCreating && <NewTripDialog onCreated={openTrip} onClose={() => setIsCreating(false)} />}
      {tripToDelete && (
        <DeleteDialog
          title={t('logbook.trips.deleteTitle', { name: tripToDelete.name })}
          message={
            tripToDelete.entryCount > 0
              ? t('logbook.trips.deleteMessage', { count: tripToDelete.entryCount })
              : t('logbook.cannotUndo')
          }
          deleteRecord={(database) => deleteTrip(database, tripToDelete.id)}
          scopes={['logbook']}
          onDeleted={() => setTripToDelete(null)}
          onCancel={() => setTripToDelete(null)}
        />
      )}
    </Screen>
  );
}
