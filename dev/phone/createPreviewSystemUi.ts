import type { SystemUi } from '../../src/core/device/DevicePlatform';
import { showConfirmation, showSystemToast } from './systemOverlays';

/** Draws what the operating system would, and passes each other call to `recorder`. */
export function createPreviewSystemUi(recorder: SystemUi): SystemUi {
  return {
    showConfirmation,
    playHaptic: recorder.playHaptic,
    async copyText(text) {
      await recorder.copyText(text);
      await navigator.clipboard
        .writeText(text)
        .catch(() => showSystemToast('The browser refused to copy'));
    },
    async shareText(text) {
      await recorder.shareText(text);
      showSystemToast('On a phone, the share sheet opens');
    },
    async openExternalUrl(url) {
      await recorder.openExternalUrl(url);
      if (window.isLivePreview) window.open(url, '_blank', 'noopener');
      else showSystemToast(`On a phone, this opens ${url}`);
    },
    async openSystemSettings() {
      await recorder.openSystemSettings();
      showSystemToast('On a phone, Settings opens');
    },
  };
}
