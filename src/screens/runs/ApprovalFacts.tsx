import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Approval, DetailRow } from '../../core/approvals/Approval';
import { formatMoney } from '../../core/money/formatMoney';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useServices } from '../services/useServices';
import { DetailRows } from './DetailRows';

const SUMMARIZED_FIELD_COUNT = 3;

export function ApprovalFacts({ approval }: { approval: Approval }): ReactElement {
  const { languageTag } = useServices().device.locale;
  const { kind, amount, actionLabel, details, fields } = approval;
  const isPageAction = kind !== 'tool' && kind !== 'device';
  const actionRow = isPageAction
    ? { label: approval.isHeldRequest ? 'Started by' : 'Will press', value: `“${actionLabel}”` }
    : { label: 'Action', value: actionLabel };

  return (
    <Card style={[styles.card, !isPageAction && styles.cardWithoutAmount]}>
      {isPageAction && (
        <View style={styles.amount}>
          <Text variant="caption" color="textSecondary">
            Amount shown on the page
          </Text>
          <Text variant={amount ? 'display' : 'body'} weight={amount ? 'bold' : 'semibold'}>
            {amount ? formatMoney(amount, languageTag) : 'No amount could be read'}
          </Text>
        </View>
      )}
      <View style={!isPageAction && styles.rowsWithoutSeparator}>
        <DetailRows rows={[actionRow, ...details]} />
      </View>
      {fields.length > 0 && <SentFields fields={fields} isInitiallyExpanded={!isPageAction} />}
    </Card>
  );
}

function SentFields(props: { fields: DetailRow[]; isInitiallyExpanded: boolean }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(props.isInitiallyExpanded);
  const labels = props.fields.map(({ label }) => label);
  const remainingCount = labels.length - SUMMARIZED_FIELD_COUNT;
  return (
    <>
      <ScalePressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.summary, { borderTopColor: colors.border }]}
      >
        <Text color="textSecondary">Sends</Text>
        <Text weight="medium" align="right" style={styles.labels}>
          {labels.slice(0, SUMMARIZED_FIELD_COUNT).join(', ')}
          {remainingCount > 0 && ` and ${remainingCount} more`}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </ScalePressable>
      {isExpanded && <DetailRows rows={props.fields} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: 0, overflow: 'hidden' },
  cardWithoutAmount: { paddingTop: 0 },
  rowsWithoutSeparator: { marginTop: -1 },
  amount: { paddingBottom: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  labels: { flex: 1 },
});
