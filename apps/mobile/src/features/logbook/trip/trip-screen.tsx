import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteParams } from '../../../services/navigation';
import type { TripSummary } from '../../../data/trip-repository';
import { Button, IconButton } from '../../../ui/button';
import { ButtonRow } from '../../../ui/layout';
import { QueryState } from '../../../ui/query-state';
import { Screen } from '../../../ui/screen';
import { useTrip } from '../queries';
import { EntryList } from './entry-list';
import { RenameTripDialog } from './rename-trip-dialog';
import { SavedBanner } from './saved-banner';

interface TripScreenProps {
  /** The route supplies it. */
  ExportButton: ComponentType<{ trip: TripSummary }>;
}

function openTripsList(): void {
  router.dismissTo('/logbook');
}

export function TripScreen({ ExportButton }: TripScreenProps): ReactNode {
  const { t } = useTranslation();
  const { tripId } = useRouteParams<{ tripId: string }>();
  const tripQuery = useTrip(tripId);
  const [isRenaming, setIsRenaming] = useState(false);
  const trip = tripQuery.data;

  if (!trip) {
    return (
      <Screen title={t('common.tabs.logbook')} onBack={openTripsList}>
        <QueryState query={tripQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      title={trip.name}
      layout="fill"
      onBack={openTripsList}
      headerActions={
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('logbook.trip.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
      footer={
        <>
          <SavedBanner />
          <ButtonRow>
            {trip.entryCount > 0 && <ExportButton trip={trip} />}
            <Button
              variant="primary"
              label={t('logbook.trip.addEntry')}
              onPress={() => router.navigate({ pathname: '/entry', params: { tripId } })}
            />
          </ButtonRow>
        </>
      }
    >
      <EntryList key={trip.id} trip={trip} />
      {isRenaming && <RenameTripDialog trip={trip} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
