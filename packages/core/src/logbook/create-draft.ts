import type { Prediction } from '../comfort/prediction';
import type { Measurement } from '../measurement/measurement';
import type { Spot } from '../position';
import { WAVE_KEYS, type WeatherKey } from '../weather';
import { type EntryDraft, type LogInputs, mapLogFields } from './entry-draft';
import { createEntryTime } from './entry-time';
import { mergeForecast } from './merge-forecast';
import type { LogEntry } from './records';

type EntryIds = Pick<LogEntry, 'id' | 'tripId'>;

export function createBlankDraft({ id, tripId }: EntryIds, timeMs: number): EntryDraft {
  return {
    id,
    tripId,
    ...createEntryTime(timeMs),
    position: null,
    positionText: null,
    place: null,
    inputs: mapLogFields(() => ({ value: null })),
    fetchedFields: [],
    fetchOrigin: null,
    isForecast: false,
    score: null,
    measurementId: null,
    notes: '',
  };
}

export function createDraftFromEntry(entry: LogEntry): EntryDraft {
  return {
    ...entry,
    ...splitSpot(entry),
    positionText: null,
    inputs: mapLogFields((key) => ({ value: entry[key] })),
  };
}

export function createDraftFromMeasurement(ids: EntryIds, measurement: Measurement): EntryDraft {
  return {
    ...createBlankDraft(ids, Date.parse(measurement.startedAt)),
    measurementId: measurement.id,
  };
}

export function createDraftFromPrediction(ids: EntryIds, prediction: Prediction): EntryDraft {
  const { spot, forecast, boat, waveHeightM, wavePeriodS, waveFromDeg } = prediction;
  let draft = createBlankDraft(ids, Date.parse(prediction.targetTime));
  if (spot && forecast) {
    draft = mergeForecast(draft, forecast, { lat: spot.lat, lon: spot.lon, time: draft.time });
  }

  // A prediction stores 0 for the period and direction that a flat calm does not have.
  const isFlatCalm = wavePeriodS === 0;
  const inputs: LogInputs = {
    ...draft.inputs,
    waveHeightM: { value: waveHeightM },
    wavePeriodS: { value: isFlatCalm ? null : wavePeriodS },
    waveFromDeg: { value: isFlatCalm ? null : waveFromDeg },
    headingDeg: { value: boat.headingDeg },
    speedKn: { value: boat.speedKn },
  };
  const typedKeys: WeatherKey[] = WAVE_KEYS.filter(
    (key) => !prediction.fetchedFields.includes(key),
  );
  return {
    ...draft,
    ...(spot && splitSpot(spot)),
    inputs,
    fetchedFields: draft.fetchedFields.filter(
      (key) => !typedKeys.includes(key) && inputs[key].value !== null,
    ),
    isForecast: true,
    score: prediction.score,
  };
}

function splitSpot({ lat, lon, placeName, country }: Spot): Pick<EntryDraft, 'position' | 'place'> {
  return { position: { lat, lon }, place: { placeName, country } };
}
