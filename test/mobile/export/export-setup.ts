import { findTrip } from '../../../apps/mobile/src/data/trip-repository';
import { exportTrip } from '../../../apps/mobile/src/features/export/export-trip';
import { createFormatter } from '../../../apps/mobile/src/i18n/formatter';
import { getDirection, resolveLocale } from '../../../apps/mobile/src/i18n/languages';
import { buildLogEntry, buildTrip } from '../../support/logbook-records';
import { loadTranslator } from '../../support/translator';
import { readWorkbook } from '../../support/workbook';
import { openDatabaseWith } from '../backup/database-setup';

/** Exports `buildTrip()` and reads the workbook back. */
export async function exportDatabase(
  database,
  {
    language = 'en',
    units = 'metric',
    windUnit = 'kn',
    trip = buildTrip(),
    onProgress = jest.fn(),
  } = {},
) {
  const { t } = loadTranslator(language);
  const direction = getDirection(language);
  const formatter = createFormatter({
    t,
    direction,
    locale: resolveLocale(language, []),
    preferences: { units, windUnit },
    uses24HourClock: true,
  });
  const tripSummary = { ...(await findTrip(database, trip.id)), ...trip };
  const nowMs = new Date(2027, 6, 4, 12).getTime();
  const file = await exportTrip(database, tripSummary, {
    t,
    formatter,
    isRightToLeft: direction === 'rtl',
    nowMs,
    onProgress,
  });
  return { file, ...(await readWorkbook(file.bytes)) };
}

/** Each element of `entryOverrides` becomes one entry. */
export function openTripDatabase(entryOverrides) {
  const logEntries = entryOverrides.map((overrides, index) =>
    buildLogEntry({ id: `entry-${index}`, ...overrides }),
  );
  return openDatabaseWith({ trips: [buildTrip()], logEntries });
}

export async function exportEntries(entryOverrides, options) {
  const { database } = await openTripDatabase(entryOverrides);
  return exportDatabase(database, options);
}
