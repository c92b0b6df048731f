import { z } from 'zod';
import type { Setting } from '../settings/SettingsService';
import { citySchema } from '../weather/Weather';

const widgetTypeSchema = z.enum(['needs_you', 'next_meeting', 'weather', 'prices', 'tasks']);
const widgetSchema = z.object({ type: widgetTypeSchema, size: z.enum(['small', 'wide']) });
const weatherPlaceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('current_location') }),
  z.object({ kind: z.literal('city'), city: citySchema }),
]);

export type Widget = z.infer<typeof widgetSchema>;
export type WidgetType = Widget['type'];
export type WeatherPlace = z.infer<typeof weatherPlaceSchema>;

/** In display order. Each type occurs at most once, so the type is the widget's id. */
export const widgetsSetting: Setting<Widget[]> = {
  key: 'widgets',
  schema: z.array(widgetSchema),
  defaultValue: [],
};

export const weatherPlaceSetting: Setting<WeatherPlace> = {
  key: 'weatherPlace',
  schema: weatherPlaceSchema,
  defaultValue: { kind: 'current_location' },
};
