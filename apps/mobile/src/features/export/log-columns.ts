import {
  type Field,
  getBeaufortForce,
  getDisplayUnit,
  LOG_FIELD_KEYS,
  LOG_FIELDS,
  type LogFieldKey,
  type Measurement,
  memoize,
  roundTo,
} from '@seasick/core';
import { toDateSerial } from '@seasick/core/export';
import type { TFunction } from 'i18next';

import type { ScannedEntry } from '../../data/log-entry-scan';
import type { Formatter } from '../../i18n/formatter';
import type { CellValue } from './sheet-data';

const TIME_FORMAT = 'yyyy-mm-dd hh:mm:ss';
const COORDINATE_FORMAT = '0.00000';
/** Finer than any instrument, and coarse enough to remove the float error of a unit conversion. */
const READING_DECIMALS = 3;

export interface LogColumn {
  header: string;
  /** A spreadsheet format code. The default is "General". */
  numberFormat?: string;
  getValue: (entry: ScannedEntry, measurement?: Measurement) => CellValue;
}

/** Conversions and translations are memoized, because a long trip repeats the same values. */
export function createLogColumns(t: TFunction, formatter: Formatter): LogColumn[] {
  return [
    ...createTimeColumns(t),
    ...createPlaceColumns(t, formatter),
    ...LOG_FIELD_KEYS.flatMap((key) => createReadingColumns(key, t, formatter)),
    ...createComfortColumns(t),
    ...createOriginColumns(t),
    { header: t('export.columns.notes'), getValue: ({ notes }) => notes },
  ];
}

function createTimeColumns(t: TFunction): LogColumn[] {
  return [
    {
      header: t('export.columns.localTime'),
      numberFormat: TIME_FORMAT,
      getValue: ({ time, utcOffsetMin }) => toDateSerial(Date.parse(time), utcOffsetMin),
    },
    { header: t('export.columns.utcOffset'), getValue: ({ utcOffsetMin }) => utcOffsetMin / 60 },
    {
      header: t('export.columns.utcTime'),
      numberFormat: TIME_FORMAT,
      getValue: ({ time }) => toDateSerial(Date.parse(time), 0),
    },
  ];
}

function createPlaceColumns(t: TFunction, formatter: Formatter): LogColumn[] {
  const formatCountry = memoize(formatter.formatCountry);
  return [
    {
      header: t('export.columns.latitude'),
      numberFormat: COORDINATE_FORMAT,
      getValue: ({ lat }) => lat,
    },
    {
      header: t('export.columns.longitude'),
      numberFormat: COORDINATE_FORMAT,
      getValue: ({ lon }) => lon,
    },
    { header: t('export.columns.place'), getValue: ({ placeName }) => placeName },
    {
      header: t('export.columns.country'),
      getValue: ({ country }) => country && formatCountry(country),
    },
  ];
}

function createReadingColumns(key: LogFieldKey, t: TFunction, formatter: Formatter): LogColumn[] {
  const field: Field = LOG_FIELDS[key];
  const label = t(`fields.labels.${key}`);

  function mapReading(convert: (storedValue: number) => string | number): LogColumn['getValue'] {
    const convertOnce = memoize(convert);
    return ({ [key]: storedValue }) => (storedValue === null ? null : convertOnce(storedValue));
  }

  if (key === 'wmoCode') {
    return [
      { header: t('export.columns.wmoCode'), getValue: ({ wmoCode }) => wmoCode },
      { header: label, getValue: mapReading(formatter.formatWeatherCode) },
    ];
  }

  const unit = getDisplayUnit(field.quantity, formatter.preferences);
  const column: LogColumn = {
    header: t('export.columnWithUnit', { label, unit: unit.symbol }),
    numberFormat: field.isInteger ? undefined : `0.${'0'.repeat(Math.max(1, unit.decimals))}`,
    getValue: mapReading((storedValue) => roundTo(unit.fromStored(storedValue), READING_DECIMALS)),
  };
  return key === 'windSpeedMs'
    ? [column, { header: t('export.columns.windForce'), getValue: mapReading(getBeaufortForce) }]
    : [column];
}

function createComfortColumns(t: TFunction): LogColumn[] {
  return [
    { header: t('export.columns.score'), numberFormat: '0.0', getValue: ({ score }) => score },
    {
      header: t('export.columns.seaState'),
      getValue: (_, measurement) => measurement && t(`measure.seaStates.${measurement.seaState}`),
    },
    {
      header: t('export.columns.rmsAccel'),
      numberFormat: '0.00',
      getValue: (_, measurement) => measurement?.rmsAccelMs2,
    },
    {
      header: t('export.columns.feeling'),
      getValue: (_, measurement) => measurement && t(`measure.feelings.${measurement.feeling}`),
    },
  ];
}

function createOriginColumns(t: TFunction): LogColumn[] {
  const forecastLabel = t('export.kinds.forecast');
  const observationLabel = t('export.kinds.observation');
  const formatFields = memoize((keys: LogFieldKey[]) =>
    keys.map((key) => t(`fields.labels.${key}`)).join(t('common.listSeparator')),
  );
  return [
    {
      header: t('export.columns.fetchedFields'),
      getValue: ({ fetchedFields }) => formatFields(fetchedFields),
    },
    // Never blank, so the long text before it cannot overflow into the notes column.
    {
      header: t('export.columns.kind'),
      getValue: ({ isForecast }) => (isForecast ? forecastLabel : observationLabel),
    },
  ];
}
