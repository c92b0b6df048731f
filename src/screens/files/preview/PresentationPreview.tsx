import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { layOutSlides } from '../../../core/documents/slides/layOutSlides';
import type { Slide } from '../../../core/documents/slides/presentationSchema';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { SlideView } from './SlideView';

export function PresentationPreview({ slides }: { slides: Slide[] }): ReactElement {
  const pages = useMemo(() => layOutSlides(slides), [slides]);
  const slideWidth = useWindowDimensions().width - 2 * SPACING.lg;
  return (
    <FlatList
      tabIndex={0}
      data={pages}
      contentContainerStyle={styles.list}
      renderItem={({ item: page, index }) => (
        <View style={styles.item}>
          <SlideView page={page} width={slideWidth} />
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            <Text
              variant="caption"
              color="textSecondary"
              weight="semibold"
            >{`Slide ${index + 1}`}</Text>
            {page.notes ? ` · ${page.notes}` : ''}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  item: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
});
