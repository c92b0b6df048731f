import { fromEvent, Subscription } from 'rxjs';
import type { UserInput } from '../browser/LiveView';

const DRAG_THRESHOLD_PX = 6;
const MODIFIER_KEYS = ['Shift', 'Control', 'Alt', 'Meta', 'CapsLock', 'Dead'];

/** Translates the pointer, wheel and keyboard events of `element` into touch-style input. */
export function attachUserInput(
  element: HTMLElement,
  sendInput: (input: UserInput) => void,
): Subscription {
  const subscription = new Subscription();
  let drag: { x: number; y: number; isScrolling: boolean } | null = null;

  function addListener<Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ): void {
    subscription.add(fromEvent<HTMLElementEventMap[Type]>(element, type).subscribe(listener));
  }

  addListener('pointerdown', ({ offsetX: x, offsetY: y, pointerId }) => {
    element.setPointerCapture(pointerId);
    drag = { x, y, isScrolling: false };
  });
  addListener('pointermove', ({ offsetX: x, offsetY: y }) => {
    if (!drag) return;
    const [deltaX, deltaY] = [drag.x - x, drag.y - y];
    if (!drag.isScrolling && Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD_PX) return;
    drag = { x, y, isScrolling: true };
    sendInput({ kind: 'scroll', x, y, deltaX, deltaY });
  });
  addListener('pointerup', () => {
    if (drag && !drag.isScrolling) sendInput({ kind: 'tap', x: drag.x, y: drag.y });
    drag = null;
  });
  addListener('wheel', (event) => {
    event.preventDefault();
    const { offsetX: x, offsetY: y, deltaX, deltaY } = event;
    sendInput({ kind: 'scroll', x, y, deltaX, deltaY });
  });
  addListener('keydown', (event) => {
    if (event.metaKey || event.ctrlKey || MODIFIER_KEYS.includes(event.key)) return;
    event.preventDefault();
    sendInput(
      event.key.length === 1 ? { kind: 'text', text: event.key } : { kind: 'key', key: event.key },
    );
  });
  addListener('paste', ({ clipboardData }) =>
    sendInput({ kind: 'text', text: clipboardData?.getData('text') ?? '' }),
  );
  return subscription;
}
