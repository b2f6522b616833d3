import {
  type FieldInput,
  findMissingWavesReason,
  type Prediction,
  type Spot,
  WAVE_KEYS,
  type WaveKey,
  wrapDegrees,
} from '@seasick/core';
import type { Forecast } from '@seasick/core/api';

import type { ForecastFailure } from '../../services/forecasts';

type WaveInputs = Record<WaveKey, FieldInput>;

/** The waves, and where they came from. Predict, Map and Result share it. */
export interface SeaForm {
  waves: WaveInputs;
  fetchedFields: WaveKey[];
  /** The time chosen with the time buttons. Null follows the current hour. */
  selectedTimeMs: number | null;
  /** The latest forecast request. Null while the form is purely manual. */
  request: ForecastRequest | null;
  status: 'ready' | 'loading' | 'noWaves' | ForecastFailure;
  forecast: Forecast | null;
}

export interface ForecastRequest {
  spot: Spot;
  timeMs: number;
  /** A failed tap on the map has a message of its own. */
  isPick: boolean;
}

export type SeaFormAction =
  | { type: 'edited'; waves: Partial<WaveInputs> }
  | { type: 'timeSelected'; timeMs: number | null }
  | { type: 'requested'; request: ForecastRequest }
  | { type: 'received'; request: ForecastRequest; forecast: Forecast }
  | { type: 'failed'; request: ForecastRequest; failure: ForecastFailure }
  | { type: 'predictionLoaded'; prediction: Prediction }
  | { type: 'reset' };

const BLANK: FieldInput = { value: null };
const BLANK_WAVES: WaveInputs = { waveHeightM: BLANK, wavePeriodS: BLANK, waveFromDeg: BLANK };

export const INITIAL_SEA_FORM: SeaForm = {
  waves: { ...BLANK_WAVES, waveFromDeg: { value: 0 } },
  fetchedFields: [],
  selectedTimeMs: null,
  request: null,
  status: 'ready',
  forecast: null,
};

export function reduceSeaForm(form: SeaForm, action: SeaFormAction): SeaForm {
  switch (action.type) {
    case 'edited':
      return {
        ...form,
        waves: { ...form.waves, ...action.waves },
        fetchedFields: form.fetchedFields.filter((key) => !(key in action.waves)),
      };
    case 'timeSelected':
      return { ...form, selectedTimeMs: action.timeMs };
    case 'requested':
      // The previous values belong to another time or position, so they are cleared.
      return {
        ...form,
        request: action.request,
        status: 'loading',
        forecast: null,
        waves: BLANK_WAVES,
        fetchedFields: [],
      };
    case 'received':
      return action.request === form.request ? applyForecast(form, action.forecast) : form;
    case 'failed':
      return action.request === form.request ? { ...form, status: action.failure } : form;
    case 'predictionLoaded':
      return applyPrediction(form, action.prediction);
    case 'reset':
      return INITIAL_SEA_FORM;
  }
}

function applyForecast(form: SeaForm, forecast: Forecast): SeaForm {
  const missingWavesReason = findMissingWavesReason(forecast);
  if (missingWavesReason) return { ...form, forecast, status: missingWavesReason };

  // A request clears the waves, so any value present while it is loading was entered by the user.
  const isEdited = (key: WaveKey): boolean =>
    form.status === 'loading' && form.waves[key].value !== null;
  const selectInput = (key: WaveKey, value: number | null): FieldInput =>
    isEdited(key) ? form.waves[key] : { value };

  const { waveHeightM, wavePeriodS, waveFromDeg } = forecast;
  const roundedFromDeg = waveFromDeg === null ? null : wrapDegrees(Math.round(waveFromDeg));
  return {
    ...form,
    forecast,
    status: 'ready',
    fetchedFields: WAVE_KEYS.filter((key) => forecast[key] !== null && !isEdited(key)),
    waves: {
      waveHeightM: selectInput('waveHeightM', waveHeightM),
      wavePeriodS: selectInput('wavePeriodS', wavePeriodS),
      waveFromDeg: selectInput('waveFromDeg', roundedFromDeg),
    },
  };
}

function applyPrediction(form: SeaForm, prediction: Prediction): SeaForm {
  const { spot, forecast, fetchedFields, waveHeightM, wavePeriodS, waveFromDeg } = prediction;
  const timeMs = Date.parse(prediction.targetTime);
  const isOtherTime = spot !== null && timeMs !== form.request?.timeMs;
  return {
    forecast,
    fetchedFields,
    status: 'ready',
    request: spot && { spot, timeMs, isPick: false },
    selectedTimeMs: isOtherTime ? timeMs : form.selectedTimeMs,
    waves: {
      waveHeightM: { value: waveHeightM },
      wavePeriodS: wavePeriodS === 0 ? BLANK : { value: wavePeriodS },
      waveFromDeg: { value: waveFromDeg },
    },
  };
}
