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

/** After this the app shows what it is waiting for, and the settings apply when they come. */
const MAX_WAIT_MS = 1500;

/** Holds the splash until fonts, settings and permission are known, and returns whether it has gone. */
export function useLaunch(): boolean {
    const [fontsLoaded, fontError] = useFonts({
        Inter_400Regular,
        Inter_600SemiBold,
        Inter_700Bold,
        ...Ionicons.font,
    });
    const [waited, setWaited] = useState(false);
    const ready = waited && (fontsLoaded || fontError !== null);

    useEffect(() => {
        const goOn = () => setWaited(true);
        const timer = setTimeout(goOn, MAX_WAIT_MS);
        void Promise.allSettled([loadPreferences(), checkPermission()]).then(() => {
            clearTimeout(timer);
            goOn();
        });
        return () => clearTimeout(timer);
    }, []);
    useEffect(() => followSystemPreferences(), []);
    useEffect(() => onResume(refreshRegion), []);
    useEffect(() => onResume(checkPermission), []);
    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    return ready;
}
