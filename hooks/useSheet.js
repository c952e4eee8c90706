import { cloneElement, useState } from 'react';

/** Gives the open sheet to render, and `open(<SomeSheet />)`, which supplies its `onClose`. */
export function useSheet() {
  const [sheet, open] = useState(null);
  return [sheet && cloneElement(sheet, { onClose: () => open(null) }), open];
}
