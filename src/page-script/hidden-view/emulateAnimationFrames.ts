import { replaceFunction } from '../replaceFunction';

const FRAME_INTERVAL_MS = 16;

/** Main world. A hidden view renders no frames, so a timer runs the page's frame callbacks. */
export function emulateAnimationFrames(): void {
  const timerIdsByFrameId = new Map<unknown, number>();

  replaceFunction(window, 'requestAnimationFrame', (requestFrame, [callback]) => {
    if (!document.hidden || typeof callback !== 'function') return requestFrame(callback);
    const runCallback = (): void => {
      cancelAnimationFrame(frameId);
      callback(performance.now());
    };
    // The real frame comes first when the view is shown in the meantime.
    const frameId = requestFrame(runCallback) as number;
    timerIdsByFrameId.set(frameId, window.setTimeout(runCallback, FRAME_INTERVAL_MS));
    return frameId;
  });

  replaceFunction(window, 'cancelAnimationFrame', (cancelFrame, [frameId]) => {
    clearTimeout(timerIdsByFrameId.get(frameId));
    timerIdsByFrameId.delete(frameId);
    return cancelFrame(frameId);
  });
}
