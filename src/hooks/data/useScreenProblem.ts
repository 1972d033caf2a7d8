import { createContext, useContext } from 'react';

interface ScreenProblem {
  text: string | null;
  show(text: string | null): void;
}

export const ScreenProblemContext = createContext<ScreenProblem>({
  text: null,
  show: () => undefined,
});

/** The message at the foot of the screen. */
export const useScreenProblem = (): ScreenProblem => useContext(ScreenProblemContext);
