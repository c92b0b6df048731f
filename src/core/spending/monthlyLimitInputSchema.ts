import { z } from 'zod';

export const MICROS_PER_DOLLAR = 1_000_000;

/** Converts typed dollars to millionths of a dollar. Empty text removes the limit. */
export const monthlyLimitInputSchema = z
  .string()
  .trim()
  .regex(/^(\$?\d{1,6}([.,]\d{1,2})?)?$/, 'Enter an amount such as 10 or 7.50')
  .transform((text) =>
    text === ''
      ? null
      : Math.round(Number(text.replace('$', '').replace(',', '.')) * MICROS_PER_DOLLAR),
  );
