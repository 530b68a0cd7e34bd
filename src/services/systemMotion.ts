import { AccessibilityInfo } from 'react-native';

export const systemReducesMotion = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled();

/** Returns the way to stop. */
export function onSystemMotionChange(listener: (reduced: boolean) => void): () => void {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
}
