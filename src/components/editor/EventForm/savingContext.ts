import { createContext } from 'react';

/** What is typed during a save would be lost, so the text boxes take nothing then. */
export const SavingContext = createContext(false);
