import { parseEnv } from 'node:util';
import { z } from 'zod';

// Strict because every key in the file is compiled into the app.
const releaseConfigSchema = z.strictObject({
  API_URL: z.url({
    protocol: /^https$/,
    error: 'API_URL must be an https:// URL',
  }),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
});

/** Returns one message for each reason that `envFileText` cannot configure a release. */
export function findReleaseConfigErrors(envFileText: string): string[] {
  const { error } = releaseConfigSchema.safeParse(parseEnv(envFileText));
  return error?.issues.map((issue) => issue.message) ?? [];
}
