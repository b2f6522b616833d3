import { useQuery } from '@tanstack/react-query';
import { useCallback, useId } from 'react';

import { findMapCamera, type MapCamera, saveMapCamera } from '../data/map-camera-repository';
import { useDatabase } from '../services/database-hooks';
import { useServices } from '../services/services';

interface SavedCamera {
  isPending: boolean;
  /** Where the map was last left; undefined on first use, or if it cannot be read. */
  initialCamera: MapCamera | undefined;
  saveCamera: (camera: MapCamera) => void;
}

/** Reads once for each mount, so that saving during a gesture causes no render. */
export function useSavedCamera(): SavedCamera {
  const database = useDatabase();
  const { reportError } = useServices();
  const mountId = useId();
  const { data, isPending } = useQuery({
    queryKey: ['mapCamera', mountId],
    queryFn: () => findMapCamera(database),
    gcTime: 0,
  });
  const saveCamera = useCallback(
    (camera: MapCamera) => void saveMapCamera(database, camera).catch(reportError),
    [database, reportError],
  );
  return { isPending, initialCamera: data ?? undefined, saveCamera };
}
