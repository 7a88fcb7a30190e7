import { createContext } from 'react';

/** Closes the journal and shows the screen that offers to repair or replace it. */
export const StartRepairContext = createContext<() => void>(() => {});
