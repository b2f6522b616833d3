import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
/** `z.string().datetime()` would compile this pattern again for every value. */
const TIME_PATTERN = z.datetimeRegex({ offset: true });

const parameterSchema = z
  .string({ required_error: 'is required', invalid_type_error: 'must be given once' })
  .trim();

/** Not `z.coerce.number()`, which reads an empty parameter as 0. */
function createDegreesSchema(limitDeg: number): z.ZodType<number, z.ZodTypeDef, string> {
  const range = `from -${limitDeg} to ${limitDeg}`;
  return parameterSchema
    .regex(DECIMAL_PATTERN, 'must be a decimal number')
    .transform((text, context) => {
      const degrees = Number(text);
      if (Math.abs(degrees) <= limitDeg) return degrees;
      context.addIssue({ code: 'custom', message: `must be ${range}` });
      return z.NEVER;
    })
    .describe(`WGS 84 decimal degrees, ${range}`);
}

/** Rewrites other forms of an ISO 8601 time as RFC 3339. */
function normalizeTime(time: string): string {
  return time
    .replace(/ (?=\d\d:?\d\d$)/, '+') // An unescaped "+" in a query arrives as a space.
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2') // An offset without a colon.
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'); // A time without seconds.
}

const timeMsSchema = parameterSchema
  .transform((text, context) => {
    const time = normalizeTime(text);
    // The pattern checks the calendar date, and `Date.parse` the offset.
    const timeMs = TIME_PATTERN.test(time) ? Date.parse(time) : NaN;
    if (!Number.isNaN(timeMs)) return timeMs;
    context.addIssue({
      code: 'custom',
      message: 'must be an ISO 8601 time with Z or a UTC offset, such as 2025-06-01T14:00:00Z',
    });
    return z.NEVER;
  })
  .describe('ISO 8601 with Z or a UTC offset, from 24 hours ago to 7 days ahead');

export const outlookQuerySchema = z.object({
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
});

export const forecastQuerySchema = outlookQuerySchema.extend({ time: timeMsSchema });
