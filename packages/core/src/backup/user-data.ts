import { z } from 'zod';

import type { Boat } from '../boat';
import type { Prediction } from '../comfort';
import type { LogEntry, Trip } from '../logbook/records';
import type { Measurement } from '../measurement';
import type { Passage } from '../planning/passage';
import type { Spot } from '../position';
import type { Settings } from '../settings';
import {
  boatProfileSchema,
  logEntrySchema,
  measurementSchema,
  passageSchema,
  predictionSchema,
  recentSpotSchema,
  settingsSchema,
  tripSchema,
} from './record-schemas';

/** Everything that the app stores, except its caches. */
export interface UserData {
  /** Null while the defaults are in use. */
  settings: (Settings & { updatedAt: string }) | null;
  boat: (Boat & { updatedAt: string }) | null;
  predictions: Prediction[];
  measurements: Measurement[];
  trips: Trip[];
  logEntries: LogEntry[];
  passages: Passage[];
  /** Oldest first. */
  recentSpots: (Spot & { usedAt: string })[];
}

const KEYED_COLLECTIONS = [
  'predictions',
  'measurements',
  'trips',
  'logEntries',
  'passages',
] as const;

export const userDataSchema: z.ZodType<UserData> = z
  .object({
    settings: settingsSchema.nullable(),
    boat: boatProfileSchema.nullable(),
    predictions: z.array(predictionSchema),
    measurements: z.array(measurementSchema),
    trips: z.array(tripSchema),
    logEntries: z.array(logEntrySchema),
    passages: z.array(passageSchema),
    recentSpots: z.array(recentSpotSchema),
  })
  .superRefine(checkUniqueIds)
  .superRefine(checkForeignKeys);

function checkUniqueIds(data: UserData, context: z.RefinementCtx): void {
  for (const collection of KEYED_COLLECTIONS) {
    if (collectIds(data[collection]).size < data[collection].length) {
      context.addIssue({ code: 'custom', path: [collection], message: 'Duplicate id' });
    }
  }
}

function checkForeignKeys(data: UserData, context: z.RefinementCtx): void {
  const knownIds = { tripId: collectIds(data.trips), measurementId: collectIds(data.measurements) };
  for (const key of ['tripId', 'measurementId'] as const) {
    const index = data.logEntries.findIndex(
      ({ [key]: id }) => id !== null && !knownIds[key].has(id),
    );
    if (index !== -1) {
      context.addIssue({ code: 'custom', path: ['logEntries', index, key], message: 'Unknown id' });
    }
  }
}

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}
