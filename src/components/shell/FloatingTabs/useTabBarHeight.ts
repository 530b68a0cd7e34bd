import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { sizes } from '@/Tokens';

/** From the screen's bottom edge, so the home bar's inset is included. */
export const useTabBarHeight = (): number =>
    Math.max(sizes.tabBar, useSafeAreaInsets().bottom + MIN_TOUCH_TARGET);
