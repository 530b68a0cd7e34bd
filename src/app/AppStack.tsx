import { DarkTheme, DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { themed } from '@/state/appearance';
import { useGranted } from '@/state/permission';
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

function MainScreen() {
    const focused = useIsFocused();
    return useGranted() ? <MainTabs /> : focused && <GateScreen />;
}

export default function AppStack() {
    return (
        <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={({ children }) => <ScreenLayers>{children}</ScreenLayers>}
            >
                <Stack.Screen name="Main" component={MainScreen} />
                {/* Any other kind of modal detaches the timeline on Android, and its GL context with it. */}
                <Stack.Screen
                    name="Editor"
                    component={EditorScreen}
                    options={{ presentation: 'transparentModal', animation: 'slide_from_bottom' }}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
