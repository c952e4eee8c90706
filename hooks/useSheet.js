import { cloneElement, useContext, useState } from 'react';
import { SheetHostContext } from '@/contexts/SheetHostContext';

/** Gives the open sheet to render, and `open(<SomeSheet />)`, which supplies its `onClose`. */
export function useSheet() {
  const [sheet, open] = useState(null);
  const openInHost = useContext(SheetHostContext);
  return [sheet && cloneElement(sheet, { onClose: () => open(null) }), openInHost ?? open];
}
