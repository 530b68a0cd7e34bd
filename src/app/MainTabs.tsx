import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import CapsuleIcon from '@/components/shell/FloatingTabs/CapsuleIcon';
import FloatingTabs, { type FloatingTabsProps } from '@/components/shell/FloatingTabs/FloatingTabs';
import Coverable from '@/components/ui/Coverable/Coverable';
import { followCalendar } from '@/state/agenda';
import { suggestPowerSaverOnLowPower } from '@/state/preferences';
import type { TabRoutes } from './routes';
import PreferencesScreen from './screens/PreferencesScreen';
import TimelineScreen from './screens/TimelineScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

/**
 * Takes the place of the navigator's own view, which reorders, hides or detaches a tab that loses the focus.
 * Each of those costs a phone its GL context, so the timeline stays put and Settings lies over it.
 */
function TabLayers(tabs: FloatingTabsProps) {
    const { state, descriptors } = tabs;
    const [timeline] = state.routes;
    const covered = state.index > 0;
    return (
        <>
            <Coverable covered={covered}>{descriptors[timeline.key].render()}</Coverable>
            {covered && descriptors[state.routes[state.index].key].render()}
            <FloatingTabs {...tabs} />
        </>
    );
}

export default function MainTabs() {
    useEffect(() => followCalendar(), []);
    useEffect(() => suggestPowerSaverOnLowPower(), []);
    return (
        <Tabs.Navigator layout={(tabs) => <TabLayers {...tabs} />}>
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
