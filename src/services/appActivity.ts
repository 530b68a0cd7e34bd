import { AppState } from 'react-native';

export const isAppActive = (): boolean => AppState.currentState === 'active';

/** Returns the way to stop. */
export function onAppActivity(onChange: (active: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
    return () => subscription.remove();
}

export const onResume = (listener: () => void): (() => void) =>
    onAppActivity((active) => active && listener());
