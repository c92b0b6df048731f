import { z } from 'zod';
import { documentTextSchema } from '../documentTextSchema';

const labelSchema = z
  .union([z.string(), z.number(), z.null()])
  .transform((cell) => String(cell ?? ''));

const tableSchema = z
  .array(
    z
      .array(labelSchema.pipe(documentTextSchema.max(300)))
      .min(1)
      .max(8),
  )
  .min(2)
  .max(200)
  .refine(
    (rows) => rows.every((row) => row.length === rows[0]?.length),
    'Each row needs as many cells as the first row, which is the header',
  );

const chartSchema = z
  .strictObject({
    type: z.enum(['bar', 'line', 'pie']),
    labels: z
      .array(labelSchema.pipe(documentTextSchema.max(60)))
      .min(1)
      .max(36),
    series: z
      .array(z.strictObject({ name: documentTextSchema.max(60), values: z.array(z.number()) }))
      .min(1)
      .max(6),
  })
  .refine(
    ({ labels, series }) => series.every(({ values }) => values.length === labels.length),
    'Each series needs one value for each label',
  )
  .refine(
    ({ type, series }) =>
      type !== 'pie' || (series.length === 1 && series[0]?.values.every((value) => value >= 0)),
    'A pie chart needs one series without negative values',
  );

const slideSchema = z.strictObject({
  title: documentTextSchema.min(1).max(140),
  subtitle: documentTextSchema.max(200).optional(),
  bullets: z.array(documentTextSchema.max(500)).max(60).optional(),
  table: tableSchema.optional(),
  chart: chartSchema.optional(),
  notes: documentTextSchema.optional(),
});

export const presentationSchema = z.object({ slides: z.array(slideSchema).min(1).max(100) });

export type Slide = z.infer<typeof slideSchema>;
export type Chart = z.infer<typeof chartSchema>;
