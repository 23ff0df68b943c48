import { z } from 'zod';

import type { PreferenceDefinition } from './preferences';

export type PreferenceValue<Definition> =
  Definition extends PreferenceDefinition<infer Value> ? Value : never;

/** Defines a group of settings. Each schema in `fields` gives its default with `catch`. */
export function defineObjectPreference<Fields extends z.ZodRawShape>(
  key: string,
  fields: Fields,
): PreferenceDefinition<z.output<z.ZodObject<Fields>>> {
  const schema: z.ZodObject<Fields> = z.object(fields);
  return { key, schema: schema.catch(() => schema.parse({})) };
}
