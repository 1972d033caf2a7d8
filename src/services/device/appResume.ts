import { AppState } from 'react-native';

/** Calls back each time the app returns to the foreground. Returns a function that stops it. */
export type OnResume = (listener: () => void) => () => void;

export const onAppResume: OnResume = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
