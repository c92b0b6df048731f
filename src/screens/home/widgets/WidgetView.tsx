import type { ComponentType, ReactElement } from 'react';
import type { WidgetType } from '../../../core/home/widgetSettings';
import { ErrorBoundary } from '../../../ui/ErrorBoundary';
import { NeedsYouWidget } from './NeedsYouWidget';
import { NextMeetingWidget } from './NextMeetingWidget';
import { PricesWidget } from './PricesWidget';
import { ScheduledWidget } from './ScheduledWidget';
import { WeatherWidget } from './WeatherWidget';
import { WidgetMessage, type WidgetProps } from './WidgetCard';

const WIDGET_COMPONENTS: Record<WidgetType, ComponentType<WidgetProps>> = {
  needs_you: NeedsYouWidget,
  next_meeting: NextMeetingWidget,
  weather: WeatherWidget,
  prices: PricesWidget,
  tasks: ScheduledWidget,
};

/** A widget that fails shows its own error, and the rest of Home keeps working. */
export function WidgetView({ widget }: WidgetProps): ReactElement {
  const WidgetComponent = WIDGET_COMPONENTS[widget.type];
  return (
    <ErrorBoundary
      renderFallback={(retryRender) => (
        <WidgetMessage
          widget={widget}
          message="Couldn’t load this."
          action={{ label: 'Try again', onPress: retryRender }}
        />
      )}
    >
      <WidgetComponent widget={widget} />
    </ErrorBoundary>
  );
}
