import { useToast } from '../../ui/Toast';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

export function useCopyText(): (text: string) => void {
  const { systemUi } = useServices().device;
  const showToast = useToast();
  const reportFailure = useFailureToast();

  async function copyText(text: string): Promise<void> {
    await systemUi.copyText(text);
    systemUi.playHaptic('selection');
    showToast({ message: 'Copied' });
  }

  return (text) => reportFailure(copyText(text), 'Couldn’t copy that.');
}
