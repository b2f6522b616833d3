import { getPositionKey } from '@seasick/core';
import { canRateItinerary, createPassageItinerary, sampleRoute } from '@seasick/core/planning';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../services/navigation';
import { useBoat } from '../../../services/preferences';
import { Button, IconButton } from '../../../ui/button';
import { Deferred } from '../../../ui/deferred';
import { Screen } from '../../../ui/screen';
import { DeletePassageButton } from './delete-passage-button';
import { DownloadStatus } from './download-status';
import { LegsCard } from './legs-card';
import { PassageDepartures } from './passage-departures';
import { type LoadedPassage, PassageLoader } from './passage-loader';
import { PlanCard } from './plan-card';
import { RouteMap } from './route-map';
import { useOutlookDownload } from './use-outlook-download';

export function PassageScreen(): ReactNode {
  return <PassageLoader Content={LoadedPassageScreen} />;
}

function LoadedPassageScreen({ passage, outlooks }: LoadedPassage): ReactNode {
  const { t } = useTranslation();
  const [boat] = useBoat();
  const download = useOutlookDownload(passage.id);

  const segments = useMemo(() => sampleRoute(passage.waypoints), [passage.waypoints]);
  const stages = useMemo(
    () => createPassageItinerary(segments, boat.speedKn, passage.stayH),
    [segments, boat.speedKn, passage.stayH],
  );
  const positions = segments.map(({ position }) => position);
  const missingPositions = positions.filter((position) => !outlooks[getPositionKey(position)]);
  const hasOutlooks = missingPositions.length < positions.length;

  // Once for each route: after a failure or Cancel, the user decides when to try again.
  const downloadMissing = useEffectEvent(() => {
    if (missingPositions.length > 0) download.start(missingPositions);
  });
  useEffect(() => downloadMissing(), [segments]);

  return (
    <Screen
      title={passage.name}
      onBack={() => goBack('/passages')}
      headerActions={
        <IconButton
          variant="plain"
          icon={RefreshCw}
          label={t('plan.week.refresh')}
          isDisabled={download.progress !== null}
          onPress={() => download.start(positions)}
        />
      }
    >
      <DownloadStatus
        download={download}
        outlooks={outlooks}
        missingPositions={missingPositions}
        pointCount={positions.length}
      />
      <PlanCard passage={passage} stages={stages} />
      {hasOutlooks && canRateItinerary(stages) && (
        <PassageDepartures passage={passage} stages={stages} outlooks={outlooks} />
      )}
      <Deferred>
        <RouteMap waypoints={passage.waypoints} />
      </Deferred>
      <LegsCard passage={passage}>
        <Button
          icon={Pencil}
          label={t('passage.edit')}
          onPress={() =>
            router.navigate({ pathname: '/passage-route', params: { id: passage.id } })
          }
        />
      </LegsCard>
      <DeletePassageButton passage={passage} />
    </Screen>
  );
}
