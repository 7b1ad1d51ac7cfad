import { createContext } from 'react';

/** The function that opens the urgent phrases, for every Help button. */
export const OpenUrgentContext = createContext(null);
