import { z } from 'zod';

/** A pasted API key or bearer token, or the empty string. No message quotes the input. */
export const secretSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^Bearer\s+/i, ''))
  .max(4_000, 'That is too long for a key. Copy it again.')
  .regex(/^[!-~]*$/, 'A key has no spaces or special letters. Copy it again.');
