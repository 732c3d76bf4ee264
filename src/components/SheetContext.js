import { createContext } from 'react';

/** True for components that render inside a `Sheet`. */
export const SheetContext = createContext(false);
