import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { onResume } from '@/services/appActivity';
import { checkPermission } from '@/state/permission';
import { followSystemPreferences, loadPreferences } from '@/state/preferences';
import { refreshRegion } from '@/state/region';

SplashScreen.preventAutoHideAsync();

/** Holds the splash until fonts, settings and permission are known, and returns whether they are. */
export function useLaunch(): boolean {
    const [fontsLoaded, fontError] = useFonts({
        Inter_400Regular,
        Inter_600SemiBold,
        Inter_700Bold,
        ...Ionicons.font,
    });
    const [stateLoaded, setStateLoaded] = useState(false);
    const ready = stateLoaded && (fontsLoaded || fontError !== null);

    useEffect(() => {
        Promise.all([loadPreferences(), checkPermission()]).finally(() => setStateLoaded(true));
    }, []);
    useEffect(() => followSystemPreferences(), []);
    useEffect(() => onResume(refreshRegion), []);
    useEffect(() => onResume(checkPermission), []);
    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    return ready;
}
