import type { Widget, WidgetType } from './widgetSettings';

export const SUGGESTED_WIDGETS: readonly Widget[] = [
  { type: 'needs_you', size: 'wide' },
  { type: 'next_meeting', size: 'small' },
  { type: 'weather', size: 'small' },
  { type: 'prices', size: 'wide' },
  { type: 'tasks', size: 'wide' },
];

export function addWidget(widgets: Widget[], widget: Widget): Widget[] {
  return widgets.some(({ type }) => type === widget.type) ? widgets : [...widgets, widget];
}

export function removeWidget(widgets: Widget[], type: WidgetType): Widget[] {
  return widgets.filter((widget) => widget.type !== type);
}

export function toggleWidgetSize(widgets: Widget[], type: WidgetType): Widget[] {
  return widgets.map((widget) =>
    widget.type === type ? { type, size: widget.size === 'small' ? 'wide' : 'small' } : widget,
  );
}

/** `toIndex` is clamped to the list. */
export function moveWidget(widgets: Widget[], type: WidgetType, toIndex: number): Widget[] {
  const movedWidgets = removeWidget(widgets, type);
  movedWidgets.splice(Math.max(toIndex, 0), 0, ...widgets.filter((widget) => widget.type === type));
  return movedWidgets;
}
