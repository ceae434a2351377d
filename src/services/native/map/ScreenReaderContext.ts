import {createContext} from 'react';

/** Whether a screen reader is on. The map watches it once for all of its markers. */
export const ScreenReaderContext = createContext(false);
