import { createContext } from 'react';

/** Tells a card's readout whether to tick, without rendering the whole card. */
export const IsOnScreenContext = createContext(false);
