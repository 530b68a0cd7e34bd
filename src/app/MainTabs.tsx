import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import CapsuleIcon from '@/components/shell/FloatingTabs/CapsuleIcon';
import FloatingTabs from '@/components/shell/FloatingTabs/FloatingTabs';
import Coverable from '@/components/ui/Coverable/Coverable';
import { followCalendar } from '@/state/agenda';
import { suggestPowerSaverOnLowPower } from '@/state/preferences';
import type { TabRoutes } from './routes';
import PreferencesScreen from './screens/PreferencesScreen';
import TimelineScreen from './screens/TimelineScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

// The GL context dies on Android when its tab is detached, and on iOS when it is hidden instead. Android may
// still lose it when the tabs change order; the scene then mounts a new Canvas.
const DETACH_INACTIVE = Platform.OS === 'ios';

function TabLayer({ children }: { children: ReactNode }) {
    return <Coverable covered={!useIsFocused()}>{children}</Coverable>;
}

export default function MainTabs() {
    useEffect(() => followCalendar(), []);
    useEffect(() => suggestPowerSaverOnLowPower(), []);
    return (
        <Tabs.Navigator
            detachInactiveScreens={DETACH_INACTIVE}
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
            tabBar={(props) => <FloatingTabs {...props} />}
        >
            <Tabs.Screen
                name="Timeline"
                component={TimelineScreen}
                options={{ tabBarIcon: (icon) => <CapsuleIcon {...icon} /> }}
            />
            <Tabs.Screen
                name="Settings"
                component={PreferencesScreen}
                options={{
                    tabBarIcon: ({ focused, ...icon }) => (
                        <Ionicons name={focused ? 'settings' : 'settings-outline'} {...icon} />
                    ),
                }}
            />
        </Tabs.Navigator>
    );
}
