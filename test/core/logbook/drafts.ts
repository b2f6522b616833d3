import { LOG_FIELDS, parseFieldText } from '@seasick/core';
import { createDraftFromEntry, editDraftField, mergeForecast } from '@seasick/core/logbook';

import { buildLogEntry } from '../../support/logbook-records';
import { COMPLETE_USER_DATA } from '../../support/user-data';

/** 1.2 m at 7 s from 250°, wind 6.2 m/s, no gust. */
export const { forecast: FORECAST } = COMPLETE_USER_DATA.predictions[0];
export const REQUEST = { lat: 50.768, lon: -1.298, time: '2027-07-01T05:00:00.000Z' };

export const BLANK_DRAFT = createDraftFromEntry(buildLogEntry(REQUEST));
export const FETCHED_DRAFT = mergeForecast(BLANK_DRAFT, FORECAST, REQUEST);

export function typeField(draft, key, text) {
  const input = parseFieldText(LOG_FIELDS[key], text, { units: 'metric', windUnit: 'ms' });
  return editDraftField(draft, key, input);
}
