import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say it. Browsers ignore this and read role="alert" instead. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);
