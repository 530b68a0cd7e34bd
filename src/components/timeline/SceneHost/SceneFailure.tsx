import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarHeight } from '@/components/shell/FloatingTabs/useTabBarHeight';
import BodyText from '@/components/ui/BodyText/BodyText';
import FailureDetails from '@/components/ui/FailureDetails/FailureDetails';
import PillButton from '@/components/ui/PillButton/PillButton';
import { RejectedShader } from '@/scene/drawing/RejectedShader';
import { setPreference, usePreferences } from '@/state/preferences';
import { sizes } from '@/Tokens';
import { styles } from './SceneHost.styles';

interface SceneFailureProps {
    error: unknown;
    onRetry: () => void;
}

/** Stands where the scene would be, between the top bar and the tabs. */
export default function SceneFailure({ error, onRetry }: SceneFailureProps) {
    const rich = usePreferences(({ displayMode }) => displayMode === 'richVisuals');
    const driverLog = error instanceof RejectedShader ? error.log : undefined;
    const simplerMayWork = rich && driverLog !== undefined;
    const clearOfBars = { top: useSafeAreaInsets().top + sizes.topBar, bottom: useTabBarHeight() };

    function switchToPowerSaver() {
        setPreference('displayMode', 'powerSaver');
        onRetry();
    }

    return (
        <ScrollView style={[styles.failure, clearOfBars]} contentContainerStyle={styles.failureContent}>
            <BodyText role="alert" tone="sceneText" weight="semibold" style={styles.message}>
                The 3D view could not be drawn. Your calendar is not affected.
                {simplerMayWork && ' Power Saver draws a simpler one, which may work on this phone.'}
            </BodyText>
            {simplerMayWork && <PillButton accent label="Use Power Saver" onPress={switchToPowerSaver} />}
            <PillButton accent={!simplerMayWork} label="Try again" onPress={onRetry} />
            <FailureDetails error={error} log={driverLog} />
        </ScrollView>
    );
}
