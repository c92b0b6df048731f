import { createContext, useContext } from 'react';
import type { DataControls } from '../../core/erasure/DataControls';

export const DataControlsContext = createContext<DataControls | null>(null);

export function useDataControls(): DataControls {
  const dataControls = useContext(DataControlsContext);
  if (!dataControls) throw new Error('useDataControls requires a DataControlsContext provider');
  return dataControls;
}
