import type { ReactNode } from 'react';

import { ExportButton } from '../../../features/export/export-button';
import { TripScreen } from '../../../features/logbook/trip/trip-screen';

export default function TripRoute(): ReactNode {
  return <TripScreen ExportButton={ExportButton} />;
}
