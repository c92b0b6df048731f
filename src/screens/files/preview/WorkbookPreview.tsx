import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Sheet } from '../../../core/documents/sheets/workbookSchema';
import { Chips } from '../../../ui/Chips';
import { SPACING } from '../../../ui/theme';
import { SheetTable } from './SheetTable';

export function WorkbookPreview({ sheets }: { sheets: Sheet[] }): ReactElement {
  const [sheetIndex, setSheetIndex] = useState(0);
  const sheet = sheets[sheetIndex] ?? sheets[0];
  return (
    <View style={styles.workbook}>
      {sheets.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.tabs}>
          <Chips
            label="Sheet"
            options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
            value={sheetIndex}
            onChange={setSheetIndex}
          />
        </ScrollView>
      )}
      {sheet && <SheetTable key={sheetIndex} sheet={sheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  workbook: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  tabs: { flexGrow: 0, flexShrink: 0 },
});
