import { z } from 'zod';

import { forecastSchema, utcTimeSchema } from '../api/responses';
import { BOAT_TYPES } from '../boat';
import { MAX_SCORE, PREDICTION_SOURCES, VERDICTS } from '../comfort';
import {
  type Field,
  LOG_FIELD_KEYS,
  LOG_FIELDS,
  type LogFieldKey,
  PREDICT_FIELDS,
} from '../fields/fields';
import { fetchedFieldsSchema, fetchOriginSchema } from '../logbook/fetch-schemas';
import { MAX_NOTES_LENGTH } from '../logbook/records';
import { FEELINGS, SEA_STATES } from '../measurement';
import { WAYPOINT_COUNT } from '../planning/passage';
import { GUIDE_FONT_STEPS, LANGUAGE_SETTINGS, THEME_SETTINGS } from '../settings';
import { UNIT_SYSTEMS, WIND_UNITS } from '../units/units';
import { WAVE_KEYS } from '../weather';

const MAX_UTC_OFFSET_MIN = 24 * 60;

function createFieldSchema({ min, max, isInteger }: Field): z.ZodNumber {
  return (isInteger ? z.number().int() : z.number()).min(min).max(max);
}

/** Exactly as `toISOString` writes it, because stored times are sorted and compared as text. */
export const instantSchema = z
  .string()
  .refine((text) => new Date(text).toJSON() === text, 'Expected the output of toISOString');

/** Notes are the longest text that the app stores. */
const textSchema = z.string().max(MAX_NOTES_LENGTH);
const idSchema = textSchema.min(1);
const scoreSchema = z.number().min(0).max(MAX_SCORE);
const magnitudeSchema = z.number().nonnegative().finite();

const spotSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  placeName: textSchema.nullable(),
  country: textSchema.nullable(),
});

const boatSchema = z.object({
  type: z.enum(BOAT_TYPES),
  lengthM: createFieldSchema(PREDICT_FIELDS.lengthM),
  speedKn: createFieldSchema(PREDICT_FIELDS.speedKn),
  headingDeg: createFieldSchema(PREDICT_FIELDS.headingDeg),
});

export const boatProfileSchema = boatSchema.extend({ updatedAt: instantSchema });

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  units: z.enum(UNIT_SYSTEMS),
  windUnit: z.enum(WIND_UNITS),
  theme: z.enum(THEME_SETTINGS),
  guideFontStep: z.number().int().min(GUIDE_FONT_STEPS.min).max(GUIDE_FONT_STEPS.max),
  tripDurationH: z.number().positive().finite(),
  allowsNight: z.boolean(),
  updatedAt: instantSchema,
});

export const predictionSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  targetTime: utcTimeSchema,
  spot: spotSchema.nullable(),
  // A flat calm and a forecast hour can lie outside the Predict form's ranges.
  waveHeightM: magnitudeSchema,
  wavePeriodS: magnitudeSchema,
  waveFromDeg: magnitudeSchema,
  boat: boatSchema,
  forecast: forecastSchema.nullable(),
  fetchedFields: z.array(z.enum(WAVE_KEYS)),
  source: z.enum(PREDICTION_SOURCES),
  encounterPeriodS: magnitudeSchema,
  weightedAccel: magnitudeSchema,
  score: scoreSchema,
  verdict: z.enum(VERDICTS),
});

export const measurementSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  durationS: magnitudeSchema,
  sampleRateHz: magnitudeSchema,
  rmsAccelMs2: magnitudeSchema,
  peakG: magnitudeSchema,
  sickeningRmsMs2: magnitudeSchema,
  isMostlyVibration: z.boolean(),
  seaState: z.enum(SEA_STATES),
  feeling: z.enum(FEELINGS),
  adviceKey: textSchema,
});

export const tripSchema = z.object({
  id: idSchema,
  name: textSchema.min(1),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const readingsShape = Object.fromEntries(
  LOG_FIELD_KEYS.map((key) => [key, createFieldSchema(LOG_FIELDS[key]).nullable()]),
) as Record<LogFieldKey, z.ZodNullable<z.ZodNumber>>;

export const logEntrySchema = z.object({
  id: idSchema,
  tripId: idSchema,
  time: instantSchema,
  utcOffsetMin: z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  ...spotSchema.shape,
  ...readingsShape,
  fetchedFields: fetchedFieldsSchema,
  fetchOrigin: fetchOriginSchema.nullable(),
  isForecast: z.boolean(),
  score: scoreSchema.nullable(),
  measurementId: idSchema.nullable(),
  notes: textSchema,
  updatedAt: instantSchema,
});

export const passageSchema = z.object({
  id: idSchema,
  name: textSchema,
  waypoints: z.array(spotSchema).min(WAYPOINT_COUNT.min).max(WAYPOINT_COUNT.max),
  stayH: magnitudeSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const recentSpotSchema = spotSchema.extend({ usedAt: instantSchema });
