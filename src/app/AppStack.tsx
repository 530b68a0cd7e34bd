import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { themed } from '@/state/appearance';
import { usePermission } from '@/state/permission';
import MainTabs from './MainTabs';
import type { StackRoutes } from './routes';
import ScreenLayers from './ScreenLayers';
import EditorScreen from './screens/EditorScreen';
import GateScreen from './screens/GateScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

const useNavigationTheme = themed(({ isDark, accent, page, card, text }) => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: accent, background: page, card, text } };
});

export default function AppStack() {
    const granted = usePermission(({ permission }) => permission === 'granted');
    return (
        <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={({ children }) => <ScreenLayers>{children}</ScreenLayers>}
            >
                {granted ? (
                    <>
                        <Stack.Screen name="Main" component={MainTabs} />
                        {/* Any other kind of modal detaches the timeline on Android, and its GL context with it. */}
                        <Stack.Screen
                            name="Editor"
                            component={EditorScreen}
                            options={{ presentation: 'transparentModal', animation: 'slide_from_bottom' }}
                        />
                    </>
                ) : (
                    <Stack.Screen name="Gate" component={GateScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
