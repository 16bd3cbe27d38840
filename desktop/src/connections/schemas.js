// The inputs of the Connections screen, for its forms and for the host.
import { z } from 'zod';

const MAX_TEXT_LENGTH = 4096;

const textSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);
// A key is sent in a header.
const keySchema = textSchema.regex(/^[!-~]*$/, 'invalid_service_key');

const clientShape = { clientId: keySchema, clientSecret: keySchema };
// For services that may refuse a localhost address. Empty text selects Lapwing's own.
const redirectUrlSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH)
  .refine(
    text => text === '' || z.url({ protocol: /^https$/ }).safeParse(text).success,
    'invalid_redirect_url',
  )
  .default('');

export const CREDENTIAL_SCHEMAS = {
  garmin: z.object({ apiKey: keySchema }),
  strava: z.object(clientShape),
  suunto: z.object({ ...clientShape, subscriptionKey: keySchema, redirectUrl: redirectUrlSchema }),
  polar: z.object(clientShape),
  withings: z.object({ ...clientShape, redirectUrl: redirectUrlSchema }),
  fitbit: z.object(clientShape),
};

export const serviceIdSchema = z.enum(Object.keys(CREDENTIAL_SCHEMAS));

export const callbackSchema = z.object({
  callbackUrl: textSchema.pipe(z.url('invalid_callback_url')),
});

export const directorySchema = z.object({ path: textSchema });
