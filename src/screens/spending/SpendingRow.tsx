import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { useSpendingFormatter } from './useSpendingFormatter';

export function SpendingRow(): ReactElement {
  const { spending } = useServices();
  const navigation = useAppNavigation();
  const { formatTotal } = useSpendingFormatter();
  const month = useObservable(() => spending.observeMonth(0), [spending]);
  return (
    <ListRow
      title="Spending"
      icon={ChartNoAxesColumn}
      value={month && `${formatTotal(month)} this month`}
      onPress={() => navigation.navigate('Spending')}
    />
  );
}
