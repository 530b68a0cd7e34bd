import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';

/** Has a screen reader say it. Browsers ignore this and read role="alert" instead. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);

/** Sends a screen reader, or the keyboard in a browser, to a mounted view. */
export function moveFocusTo(view: HostInstance | null | undefined): void {
    if (!view) return;
    // A browser would scroll a clipping parent to show the element, and shift the layout.
    if (Platform.OS === 'web') (view as unknown as HTMLElement).focus({ preventScroll: true });
    else AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

export const systemReducesMotion = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled();

/** Returns the way to stop. */
export function onSystemMotionChange(listener: (reduced: boolean) => void): () => void {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
}
