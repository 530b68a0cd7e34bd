import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from '@/components/AppFrame/AppFrame';
import { useEditorPresence } from '@/state/editorPresence';
import { useSelection } from '@/state/selection';
import AppStack from './AppStack';
import { useLaunch } from './useLaunch';

/** The sky behind an open card is dark in both themes. */
function SkyAwareStatusBar() {
    const cardOpen = useSelection(({ phase }) => phase === 'opening' || phase === 'open');
    const editing = useEditorPresence(({ open }) => open);
    return <StatusBar style={cardOpen && !editing ? 'light' : 'auto'} />;
}

export default function App() {
    const ready = useLaunch();
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <SkyAwareStatusBar />
                <AppFrame>{ready && <AppStack />}</AppFrame>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
