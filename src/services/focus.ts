import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Sends a screen reader, or the keyboard in a browser, to a mounted view. */
export function moveFocusTo(view: HostInstance | null | undefined): void {
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
