import { createContext } from 'react';

/** Inside a sheet that shows further sheets in its own window, the function that opens one. */
export const SheetHostContext = createContext(null);
