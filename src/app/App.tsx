import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import BodyText from '@/components/BodyText/BodyText';

export default function App() {
    const [fontsLoaded] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>{fontsLoaded && <BodyText>3D Calendar Planner</BodyText>}</SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
