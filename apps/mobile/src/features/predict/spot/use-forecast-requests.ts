import {
  floorToHour,
  HORIZON_PAST_MS,
  shiftTargetTime,
  type Spot,
  type TimeShift,
} from '@seasick/core';

import { getForecastFailure } from '../../../services/forecasts';
import { useServices } from '../../../services/services';
import type { ForecastRequest } from '../sea-form';
import { useSeaForm } from '../sea-form-context';

interface ForecastRequests {
  pickSpot: (spot: Spot) => void;
  /** Returns false, and changes nothing, when the shift would leave the forecast horizon. */
  shiftTime: (shift: TimeShift) => boolean;
  repeatRequest: (request: ForecastRequest) => void;
}

export function useForecastRequests(): ForecastRequests {
  const { weatherSource, getNowMs } = useServices();
  const [form, dispatch] = useSeaForm();

  function sendRequest(request: ForecastRequest): void {
    dispatch({ type: 'requested', request });
    weatherSource
      .getForecast(request.spot.lat, request.spot.lon, new Date(request.timeMs).toISOString())
      .then(
        (forecast) => dispatch({ type: 'received', request, forecast }),
        (error: unknown) =>
          dispatch({ type: 'failed', request, failure: getForecastFailure(error) }),
      );
  }

  /** The app can stay open for days, so a selected time can expire. */
  function getSelectedTimeMs(): number {
    const currentHourMs = floorToHour(getNowMs());
    const timeMs = form.selectedTimeMs ?? currentHourMs;
    return timeMs < currentHourMs - HORIZON_PAST_MS ? currentHourMs : timeMs;
  }

  return {
    pickSpot: (spot) => sendRequest({ spot, timeMs: getSelectedTimeMs(), isPick: true }),
    repeatRequest: (request) => sendRequest({ ...request, isPick: false }),
    shiftTime(shift) {
      const timeMs = shiftTargetTime(
        form.request?.timeMs ?? getSelectedTimeMs(),
        shift,
        getNowMs(),
      );
      if (timeMs === null) return false;
      dispatch({ type: 'timeSelected', timeMs: shift === 'now' ? null : timeMs });
      if (form.request) sendRequest({ spot: form.request.spot, timeMs, isPick: false });
      return true;
    },
  };
}
