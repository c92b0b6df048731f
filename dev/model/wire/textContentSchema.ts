import { z } from 'zod';

/** A string or a list of content blocks, parsed to the texts that it holds. */
export const textContentSchema = z
  .union([
    z.string().transform((text) => [{ text }]),
    z.array(z.object({ text: z.string().optional() })),
  ])
  .nullish()
  .transform((blocks) => (blocks ?? []).flatMap(({ text }) => text || []));
