import { AppState } from 'react-native';

export const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

/** Calls back with true on coming to the foreground and false on leaving it. Returns how to stop. */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

export const onForeground = (listener) => onForegroundChange((active) => active && listener());
