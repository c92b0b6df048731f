import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent } from '../../../core/system-widgets/SystemWidgets';
import type { WIDGET_COLORS } from './widgetColors';

/** WidgetKit draws its placeholder with no props. */
export interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: typeof WIDGET_COLORS;
}

/** Runs in the widget extension as source text, so it can use only its arguments and `@expo/ui`. */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { content, palettes } = props;
  if (!content || !palettes) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Ai Task Agent</Text>;
  }
  const colors = palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const rows = content.rows.slice(0, isSmall ? 2 : 3).map((row, index) => {
    const title = (
      <Text
        modifiers={[
          font({ size: 14 }),
          foregroundStyle(colors.neutral),
          lineLimit(content.rows.length === 1 ? 3 : 1),
        ]}
      >
        {row.title}
      </Text>
    );
    const detail = (
      <Text
        modifiers={[
          font({ size: 16, weight: 'semibold' }),
          foregroundStyle(colors[row.tone]),
          lineLimit(1),
        ]}
      >
        {row.detail}
      </Text>
    );
    return isSmall ? (
      <VStack key={index} alignment="leading" spacing={1}>
        {title}
        {detail}
      </VStack>
    ) : (
      <Link key={index} destination={row.url}>
        <HStack spacing={8}>
          {title}
          <Spacer />
          {detail}
        </HStack>
      </Link>
    );
  });
  return (
    <VStack
      alignment="leading"
      spacing={isSmall ? 6 : 12}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <Text modifiers={[font({ size: 13, weight: 'semibold' }), foregroundStyle(colors.secondary)]}>
        {content.heading}
      </Text>
      {rows.length > 0 ? (
        rows
      ) : (
        <Text modifiers={[font({ size: 16 }), foregroundStyle(colors.neutral)]}>
          {content.emptyText}
        </Text>
      )}
    </VStack>
  );
}
