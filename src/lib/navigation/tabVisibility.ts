import { createContext } from 'react';

/**
 * False inside a tab that is not the selected one. Its queries and its selected day pause,
 * and catch up when it is selected again.
 */
export const IsTabShownContext = createContext(true);
