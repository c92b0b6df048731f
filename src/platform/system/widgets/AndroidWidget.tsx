import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { WidgetContent } from '../../../core/system-widgets/SystemWidgets';
import { WIDGET_COLORS } from './widgetColors';

const PADDING_DP = 16;
const HEADING_HEIGHT_DP = 18;
const ROW_HEIGHT_DP = 48;

interface AndroidWidgetProps {
  content: WidgetContent;
  colorScheme: keyof typeof WIDGET_COLORS;
  heightDp: number;
}

export function AndroidWidget({
  content,
  colorScheme,
  heightDp,
}: AndroidWidgetProps): ReactElement {
  const colors = WIDGET_COLORS[colorScheme];
  const rowCount = Math.max(
    1,
    Math.floor((heightDp - 2 * PADDING_DP - HEADING_HEIGHT_DP) / ROW_HEIGHT_DP),
  );
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.rows.length > 0 ? content.heading : content.emptyText}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING_DP,
        borderRadius: 22,
        backgroundColor: colors.surface,
      }}
    >
      <TextWidget
        text={content.heading}
        style={{ fontSize: 13, fontWeight: '600', color: colors.secondary }}
      />
      {content.rows.length === 0 && (
        <TextWidget
          text={content.emptyText}
          style={{ marginTop: 8, fontSize: 16, color: colors.neutral }}
        />
      )}
      {content.rows.slice(0, rowCount).map(({ title, detail, tone, url }, index) => (
        <FlexWidget
          key={index}
          clickAction="OPEN_URI"
          clickActionData={{ uri: url }}
          accessibilityLabel={`${title}, ${detail}`}
          style={{ width: 'match_parent', height: ROW_HEIGHT_DP, justifyContent: 'flex-end' }}
        >
          <TextWidget
            text={title}
            maxLines={1}
            truncate="END"
            style={{ fontSize: 14, color: colors.neutral }}
          />
          <TextWidget
            text={detail}
            maxLines={1}
            style={{ fontSize: 16, fontWeight: '600', color: colors[tone] }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
