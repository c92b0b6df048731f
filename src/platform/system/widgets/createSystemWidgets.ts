import { File, Paths } from 'expo-file-system';
import { createElement } from 'react';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {
  selectCurrentContent,
  type SystemWidgetName,
  type SystemWidgets,
  type WidgetTimeline,
} from '../../../core/system-widgets/SystemWidgets';
import { EMPTY_CONTENT } from '../../../core/system-widgets/widgetTimelines';
import { AndroidWidget } from './AndroidWidget';

/** The launcher asks for a widget while the app is closed, and a file is faster than the database. */
function getTimelineFile(name: SystemWidgetName): File {
  return new File(Paths.document, `widget-${name}.json`);
}

function renderWidget({ widgetName, height }: WidgetInfo): WidgetRepresentation {
  const name = widgetName as SystemWidgetName;
  const file = getTimelineFile(name);
  const timeline = file.exists ? (JSON.parse(file.textSync()) as WidgetTimeline) : [];
  const props = {
    content: selectCurrentContent(timeline, Date.now()) ?? EMPTY_CONTENT[name],
    heightDp: height,
  };
  return {
    light: createElement(AndroidWidget, { ...props, colorScheme: 'light' }),
    dark: createElement(AndroidWidget, { ...props, colorScheme: 'dark' }),
  };
}

/** Android's widgets; iOS resolves the `.ios.ts` file. Must be called while the bundle loads. */
export function createSystemWidgets(): SystemWidgets {
  registerWidgetTaskHandler(async (task) => {
    if (task.widgetAction !== 'WIDGET_DELETED') task.renderWidget(renderWidget(task.widgetInfo));
  });
  return {
    isWidgetPlaced: async (name) => (await getWidgetInfo(name)).length > 0,
    async updateWidget(name, timeline) {
      getTimelineFile(name).write(JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: name, renderWidget });
    },
  };
}
