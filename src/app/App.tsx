import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from '@/components/AppFrame/AppFrame';
import AppStack from './AppStack';
import { useLaunch } from './useLaunch';

export default function App() {
    const ready = useLaunch();
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style="auto" />
                <AppFrame>{ready && <AppStack />}</AppFrame>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
