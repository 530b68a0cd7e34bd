import { addLowPowerModeListener, isLowPowerModeEnabledAsync } from 'expo-battery';
import { onResume } from './appActivity';

/** Calls back whenever the phone is found in low-power mode. Returns the way to stop. */
export function onLowPower(listener: () => void): () => void {
    const check = () => isLowPowerModeEnabledAsync().then((low) => low && listener());
    const subscription = addLowPowerModeListener(({ lowPowerMode }) => lowPowerMode && listener());
    // Android reports no change that happens while the app is in the background.
    const stopChecking = onResume(check);
    check();
    return () => {
        subscription.remove();
        stopChecking();
    };
}
