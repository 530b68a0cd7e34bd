import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';
import { Platform, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { chromeOpacity } from '@/runtime/breakOpen/backdrop';
import { usePalette } from '@/state/appearance';
import { useBehindCard } from '@/state/breakOpen';
import { useStyles } from './FloatingTabs.styles';
import { useTabBarHeight } from './useTabBarHeight';

export type FloatingTabsProps = Parameters<NonNullable<BottomTabNavigatorProps['layout']>>[0];

// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The tab bar. It lies over the screens, so the scene keeps its size when the bar gives way to a card. */
export default function FloatingTabs({ state, descriptors, navigation }: FloatingTabsProps) {
    const styles = useStyles();
    const palette = usePalette();
    const size = { height: useTabBarHeight(), paddingBottom: useSafeAreaInsets().bottom };
    const away = useBehindCard();
    const fade = useAnimatedStyle(() => ({ opacity: chromeOpacity.value }));

    return (
        <Animated.View
            role="tablist"
            aria-hidden={away}
            // In a browser the icons of disabled tabs would still take the taps that are meant for the card.
            {...{ inert: away }}
            style={[styles.bar, size, away && styles.away, fade]}
        >
            {state.routes.map(({ key, name }, index) => {
                const focused = index === state.index;
                const color = focused ? palette.accent : palette.mutedText;
                return (
                    <Pressable
                        key={key}
                        role={TAB_ROLE}
                        aria-label={name}
                        aria-selected={focused}
                        disabled={away}
                        onPress={() => navigation.navigate(name)}
                        android_ripple={{ color: palette.ripple, borderless: true, radius: 32 }}
                        style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
                    >
                        <View aria-hidden>
                            {descriptors[key].options.tabBarIcon?.({ focused, color, size: 26 })}
                        </View>
                    </Pressable>
                );
            })}
        </Animated.View>
    );
}
