import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import {
  MICROS_PER_DOLLAR,
  monthlyLimitInputSchema,
} from '../../core/spending/monthlyLimitInputSchema';
import { monthlyLimitSetting } from '../../core/spending/SpendingService';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { TextPromptSheet } from '../../ui/TextPromptSheet';
import { useServices } from '../services/useServices';
import { useSpendingFormatter } from './useSpendingFormatter';

export function MonthlyLimitRow({ limitMicros }: { limitMicros: number | null }): ReactElement {
  const { settings } = useServices();
  const { formatDollars } = useSpendingFormatter();
  const [isEditing, setIsEditing] = useState(false);

  async function saveLimit(text: string): Promise<string | undefined> {
    const result = monthlyLimitInputSchema.safeParse(text);
    if (result.success) await settings.setSetting(monthlyLimitSetting, result.data);
    return result.error?.issues[0]?.message;
  }

  return (
    <ListGroup>
      <ListRow
        title="Monthly limit"
        icon={Gauge}
        value={limitMicros === null ? 'None' : formatDollars(limitMicros)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptSheet
          title="Monthly limit"
          label="Limit in US dollars"
          hint="Paid models pause at this amount. Leave it empty for no limit."
          inputMode="decimal"
          initialText={limitMicros === null ? '' : String(limitMicros / MICROS_PER_DOLLAR)}
          submitLabel="Save"
          onSubmit={saveLimit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </ListGroup>
  );
}
