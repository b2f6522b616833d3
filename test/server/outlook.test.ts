import { DAY_MS, HOUR_MS } from '@seasick/core';
import { outlookSchema } from '@seasick/core/api';

import { createSampleProvider } from '../../dev/server/sample-provider';
import { getCompressedBody } from '../support/compressed-body';
import { respondWithError } from '../support/open-meteo-mock';
import { setUpServerFixture } from '../support/server-fixture';

const fixture = setUpServerFixture();

test('lists every hour from 24 hours ago to 7 days ahead', async () => {
  const server = await fixture.startServer();

  const { hours } = outlookSchema.parse((await server.getOutlook()).body);

  const firstHourMs = Date.parse('2025-05-31T14:00:00Z');
  expect(hours.map(({ time }) => Date.parse(time))).toEqual(
    Array.from({ length: 193 }, (_, index) => firstHourMs + index * HOUR_MS),
  );
});

test('holds the same values as the forecast for that hour', async () => {
  const server = await fixture.startServer();

  const { hours, ...provenance } = (await server.getOutlook()).body;
  const forecast = await server.getForecast({ time: hours[100].time });

  expect({ ...hours[100], ...provenance }).toEqual(forecast.body);
});

test('has no gap when a series fetched just before midnight is a day old', async () => {
  const server = await fixture.startServer();
  fixture.nowMs = Date.parse('2025-06-01T23:59:00Z');
  await server.getOutlook();
  fixture.provider.setBothHandlers(respondWithError(500, 'Something went wrong.'));
  fixture.nowMs += DAY_MS;

  const { body } = await server.getOutlook();

  expect(body.hours.flatMap(Object.values)).not.toContain(null);
});

test.each(['gzip', 'br'])('a week of varied weather is under 8 kB as %s', async (encoding) => {
  const { url } = await fixture.startServer(
    {},
    { provider: createSampleProvider(), getNowMs: Date.now },
  );

  const body = await getCompressedBody(`${url}/api/outlook?lat=50.79&lon=-1.37`, encoding);

  expect(body.length).toBeLessThan(8000);
});
