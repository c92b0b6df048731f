import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';
import { EMPTY_CONTENT } from '../../../core/system-widgets/widgetTimelines';
import { AndroidWidget } from './AndroidWidget';

/** Returns the texts of the tree that the library passes to the launcher. */
function listTexts(rowTitles: string[], heightDp: number) {
  const rows = rowTitles.map((title) => ({
    title,
    detail: '$1',
    tone: 'neutral' as const,
    url: '',
  }));
  const tree = buildWidgetTree(
    <AndroidWidget
      content={{ ...EMPTY_CONTENT.FollowedPrices, rows }}
      colorScheme="dark"
      heightDp={heightDp}
    />,
  );
  return [...JSON.stringify(tree).matchAll(/"text":"(.*?)"/g)].map((match) => match[1]);
}

test('shows the empty state', () => {
  expect(listTexts([], 150)).toEqual(['Followed prices', 'No followed prices']);
});

test('shows only the rows that fit', () => {
  expect(listTexts(['A', 'B', 'C'], 150)).toEqual(['Followed prices', 'A', '$1', 'B', '$1']);
});
