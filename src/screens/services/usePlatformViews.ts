import { createContext, useContext } from 'react';
import type { PlatformViews } from './PlatformViews';

export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function usePlatformViews(): PlatformViews {
  const views = useContext(PlatformViewsContext);
  if (!views) throw new Error('usePlatformViews requires a PlatformViewsContext ancestor');
  return views;
}
