import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/Toast';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { systemUi } = useServices().device;
  const showToast = useToast();
  const reportFailure = useFailureToast();

  async function copyText(): Promise<void> {
    await systemUi.copyText(text);
    systemUi.playHaptic('selection');
    showToast({ message: 'Copied' });
  }

  return (
    <IconButton
      icon={Copy}
      iconSize={18}
      label={label}
      variant="plain"
      onPress={() => reportFailure(copyText(), 'Couldn’t copy that.')}
    />
  );
}
