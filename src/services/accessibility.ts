import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';

/** Has a screen reader say it. Browsers ignore this and read role="alert" instead. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);

/** A phone takes a focus event at once, but mounts React's last commit only after the script has yielded. */
const MOUNTED_AFTER_MS = 100;

let focusTimer: ReturnType<typeof setTimeout> | undefined;

/** Sends a screen reader, or the keyboard in a browser, to a view that React has rendered. */
export function moveFocusTo(view: HostInstance | null | undefined): void {
    if (!view) return;
    // A browser would scroll a clipping parent to show the element, and shift the layout.
    if (Platform.OS === 'web') return (view as unknown as HTMLElement).focus({ preventScroll: true });
    clearTimeout(focusTimer);
    focusTimer = setTimeout(AccessibilityInfo.sendAccessibilityEvent, MOUNTED_AFTER_MS, view, 'focus');
}

export const systemReducesMotion = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled();

/** Returns the way to stop. */
export function onSystemMotionChange(listener: (reduced: boolean) => void): () => void {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
}
