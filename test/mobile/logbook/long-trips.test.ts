import { listLogEntries } from '../../../apps/mobile/src/data/log-entry-repository';
import { sampleLogEntries } from '../../../apps/mobile/src/data/log-entry-sample';
import { buildLogEntry, buildTrip } from '../../support/logbook-records';
import { buildVoyageEntries } from '../../support/user-data';
import { openDatabaseWith } from '../backup/database-setup';
import { openLogbook } from './open-logbook';

const listIds = (entries) => entries.map(({ id }) => id);

test.each([
  [false, ['d', 'a', 'b', 'c']],
  [true, ['c', 'b', 'a', 'd']],
])(
  'pages split entries of the same time without loss (isNewestFirst: %s)',
  async (isNewestFirst, expectedIds) => {
    const { database } = await openLogbook([
      ...['b', 'c', 'a'].map((id) => buildLogEntry({ id })),
      buildLogEntry({ id: 'd', time: '2027-06-01T00:00:00.000Z' }),
    ]);
    const listPage = (after) =>
      listLogEntries(database, 'trip-1', { after, limit: 2, isNewestFirst });
    const firstPage = await listPage(null);
    const secondPage = await listPage(firstPage.at(-1));
    expect(listIds([...firstPage, ...secondPage])).toEqual(expectedIds);
  },
);

describe('sampleLogEntries', () => {
  test.each([0, 1, 10])('returns all of %i entries for a sample size of 10', async (entryCount) => {
    const entries = buildVoyageEntries(entryCount);
    const { database } = await openLogbook(entries);
    expect(await sampleLogEntries(database, 'trip-1', 10)).toEqual(entries);
  });

  test('returns every nth entry, the last one and the observed extremes', async () => {
    const readingsByIndex = {
      7: { waveHeightM: 6 },
      8: { waveHeightM: 2 },
      9: { waveHeightM: 0 },
      11: { waveHeightM: 9, isForecast: true },
      33: { windSpeedMs: 25 },
      61: { pressureHpa: 968 },
    };
    const entries = buildVoyageEntries(100).map(({ time }, index) =>
      buildLogEntry({ id: String(index), time, ...readingsByIndex[index] }),
    );
    const { database } = await openLogbook(entries.reverse());
    const sample = await sampleLogEntries(database, 'trip-1', 4);
    expect(listIds(sample).map(Number)).toEqual([0, 7, 9, 25, 33, 50, 61, 75, 99]);
  });

  test('covers a trip of over 2,000 entries without a gap', async () => {
    const entries = buildVoyageEntries(2001);
    const { database } = await openDatabaseWith({ trips: [buildTrip()], logEntries: entries });
    const sampledIds = listIds(await sampleLogEntries(database, 'trip-1', 100));
    const indexes = sampledIds.map((id) => listIds(entries).indexOf(id));
    const gaps = [...indexes, 2000].map((index, position) => index - (indexes[position - 1] ?? 0));
    expect(sampledIds.length).toBeLessThan(100);
    expect(Math.max(...gaps)).toBeLessThan(50);
  }, 30_000);
});
