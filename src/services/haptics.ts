import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android an impact is a buzz of the vibrator. The effects used instead exist on every version. */
function play(impact: ImpactFeedbackStyle, onAndroid: AndroidHaptics) {
    const playing = Platform.OS === 'android' ? performAndroidHapticsAsync(onAndroid) : impactAsync(impact);
    // A phone that cannot vibrate rejects, and the user loses nothing by it.
    playing.catch(() => {});
}

export const firmHaptic = (): void => play(ImpactFeedbackStyle.Heavy, AndroidHaptics.Long_Press);

export const lightHaptic = (): void => play(ImpactFeedbackStyle.Light, AndroidHaptics.Clock_Tick);
