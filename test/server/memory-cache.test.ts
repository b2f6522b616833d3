import Fastify from 'fastify';
import { Registry } from 'prom-client';

import { createMemoryCache } from '../../apps/server/src/forecast/memory-cache';
import { registerMetrics } from '../../apps/server/src/metrics';

const SERIES = { startMs: 0, columns: {}, waveCell: null };

test.each([
  [1500, 0],
  [1501, 2],
])('after %d spots, the first one needs %d loads', async (spotCount, expectedLoadCount) => {
  const loadSeries = jest.fn(async () => ({ cached: { series: SERIES, fetchedAtMs: 0 } }));
  const metrics = registerMetrics(Fastify(), new Registry());
  const cache = createMemoryCache({ loadSeries, getNowMs: () => 0, metrics });
  async function requestSpot(index) {
    const position = { lat: index / 100, lon: 0 };
    await cache.getSeries({ part: 'marine', position });
    await cache.getSeries({ part: 'atmosphere', position });
  }
  for (let index = 0; index < spotCount; index += 1) await requestSpot(index);
  loadSeries.mockClear();

  await requestSpot(0);

  expect(loadSeries).toHaveBeenCalledTimes(expectedLoadCount);
});
