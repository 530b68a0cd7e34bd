import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only the browser preview has a wheel and a shift key. */
export function useMouse(_surface: RefObject<View | null>): void {}
