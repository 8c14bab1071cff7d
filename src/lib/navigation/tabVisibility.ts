import { createContext } from 'react';

/**
 * False inside a tab that is not the selected one. Such a tab follows neither commits nor the
 * selected day, and catches up when it is selected again.
 */
export const IsTabShownContext = createContext(true);
