import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { widgetsSetting, type Widget } from '../../core/home/widgetSettings';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useSetting } from '../services/useSetting';

export interface WidgetGrid {
  /** Undefined while loading. */
  widgets: Widget[] | undefined;
  updateWidgets(update: (widgets: Widget[]) => Widget[]): void;
  /** With large text every widget takes the full width. */
  getWidgetWidth(widget: Widget): number;
}

export function useWidgetGrid(): WidgetGrid {
  const { settings } = useServices();
  const reportFailure = useFailureToast();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const gridWidth = Math.floor(
    useWindowDimensions().width - insets.left - insets.right - 2 * SPACING.lg,
  );
  return {
    widgets: useSetting(widgetsSetting),
    updateWidgets: (update) =>
      reportFailure(
        settings.updateSetting(widgetsSetting, update),
        'Couldn’t save your Home. Try again.',
      ),
    getWidgetWidth: ({ size }) =>
      size === 'wide' || isLargeText ? gridWidth : Math.floor((gridWidth - SPACING.md) / 2),
  };
}
