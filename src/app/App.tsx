import { StatusBar } from 'expo-status-bar';
import { LogBox } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from '@/components/shell/AppFrame/AppFrame';
import FailureBoundary from '@/components/shell/FailureBoundary/FailureBoundary';
import { closeBreakOpen, settleBreakOpens } from '@/runtime/breakOpen/openEvent';
import { useBehindCard } from '@/state/breakOpen';
import { useEditorPresence } from '@/state/editorPresence';
import { dismissQuestion } from '@/state/question';
import AppStack from './AppStack';
import { useLaunch } from './flows/useLaunch';

// fiber causes both, and neither matters. In a development build their toast would cover the tab bar.
LogBox.ignoreLogs([
    'THREE.Clock: This module has been deprecated',
    'WEBGL_lose_context extension not supported',
]);

/** The sky behind an open card is dark in both themes. */
function SkyAwareStatusBar() {
    const cardOpen = useBehindCard();
    const editing = useEditorPresence(({ open }) => open);
    return <StatusBar style={cardOpen && !editing ? 'light' : 'auto'} />;
}

function putEverythingAway() {
    dismissQuestion();
    closeBreakOpen();
    settleBreakOpens();
}

export default function App() {
    const ready = useLaunch();
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <SkyAwareStatusBar />
                <AppFrame>
                    <FailureBoundary onReset={putEverythingAway}>{ready && <AppStack />}</FailureBoundary>
                </AppFrame>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
