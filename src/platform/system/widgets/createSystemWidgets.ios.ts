import { createWidget } from 'expo-widgets';
import { widgetPlacementModule } from '../../../../modules/widget-placement/src/WidgetPlacementModule';
import type { SystemWidgets } from '../../../core/system-widgets/SystemWidgets';
import { IosWidget } from './IosWidget';
import { WIDGET_COLORS } from './widgetColors';

export function createSystemWidgets(): SystemWidgets {
  return {
    isWidgetPlaced: async (name) =>
      (await widgetPlacementModule.listPlacedWidgets()).includes(name),
    async updateWidget(name, timeline) {
      const now = Date.now();
      createWidget(name, IosWidget).updateTimeline(
        timeline.map(({ startsAt, content }) => ({
          date: new Date(Math.max(startsAt, now)),
          props: { content, palettes: WIDGET_COLORS },
        })),
      );
    },
  };
}
