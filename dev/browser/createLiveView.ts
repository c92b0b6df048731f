import { match } from 'ts-pattern';
import type { LiveView, UserInput } from './LiveView';
import { ignoreClosedTarget, type SessionContext } from './SessionContext';

export function createLiveView({ page, cdp }: SessionContext): LiveView {
  let frameListener: ((jpegBase64: string) => void) | null = null;
  let inputQueue = Promise.resolve();

  function performInput(input: UserInput): Promise<void> {
    return match(input)
      .with({ kind: 'tap' }, ({ x, y }) => page.touchscreen.tap(x, y))
      .with({ kind: 'scroll' }, async ({ x, y, deltaX, deltaY }) => {
        await cdp.send('Input.dispatchMouseEvent', { type: 'mouseWheel', x, y, deltaX, deltaY });
      })
      .with({ kind: 'key' }, ({ key }) => page.keyboard.press(key))
      .with({ kind: 'text' }, ({ text }) => page.keyboard.type(text))
      .exhaustive();
  }

  cdp.on('Page.screencastFrame', ({ data, sessionId }) => {
    frameListener?.(data);
    cdp.send('Page.screencastFrameAck', { sessionId }).catch(ignoreClosedTarget);
  });

  return {
    async startScreencast(onFrame) {
      frameListener = onFrame;
      await cdp
        .send('Page.startScreencast', { format: 'jpeg', quality: 80 })
        .catch(ignoreClosedTarget);
    },
    async stopScreencast() {
      frameListener = null;
      await cdp.send('Page.stopScreencast').catch(ignoreClosedTarget);
    },
    setViewportSize: (size) => page.setViewportSize(size).catch(ignoreClosedTarget),
    dispatchInput(input) {
      inputQueue = inputQueue.then(() => performInput(input)).catch(ignoreClosedTarget);
      return inputQueue;
    },
  };
}
