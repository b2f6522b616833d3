import { z } from 'zod';

/** The only 400 that means "No forecast for this time". Any other is a malformed request. */
export const TIME_OUT_OF_RANGE = 'time_out_of_range';

export const apiErrorSchema = z.object({
  code: z.enum([
    TIME_OUT_OF_RANGE,
    'invalid_request',
    'not_found',
    'rate_limited',
    'provider_unavailable',
    'internal_error',
  ]),
  message: z.string(),
});
export type ApiError = z.infer<typeof apiErrorSchema>;
