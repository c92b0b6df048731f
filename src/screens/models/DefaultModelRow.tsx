import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useModel } from './useModel';

export function DefaultModelRow(): ReactElement {
  const navigation = useAppNavigation();
  const model = useModel(null);
  return (
    <ListRow
      title="Models"
      icon={Sparkle}
      value={model === null ? 'None' : model?.displayName}
      onPress={() => navigation.navigate('ModelPicker', { selectedModelId: model?.id })}
    />
  );
}
