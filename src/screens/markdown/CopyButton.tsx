import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useCopyText } from './useCopyText';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <IconButton
      icon={Copy}
      iconSize={18}
      label={label}
      variant="plain"
      onPress={() => copyText(text)}
    />
  );
}
