import { createContext } from 'react';

/** Plays the selection haptic. The app provides it, so that primitives import no device library. */
export const HapticsContext = createContext<() => void>(() => undefined);
