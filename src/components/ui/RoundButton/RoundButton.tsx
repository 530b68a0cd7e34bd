import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, View } from 'react-native';
import { usePalette } from '@/state/appearance';
import { sizes } from '@/Tokens';
import { styles } from './RoundButton.styles';

interface RoundButtonProps {
    icon: keyof typeof Ionicons.glyphMap;
    label: string;
    onPress: () => void;
    accent?: boolean;
    /** As drawn. The touch target is never under 44 pt. */
    diameter?: number;
}

export default function RoundButton({
    icon,
    label,
    onPress,
    accent,
    diameter = sizes.roundButton,
}: RoundButtonProps) {
    const palette = usePalette();
    const disc = {
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        backgroundColor: accent ? palette.accent : palette.control,
    };
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            android_ripple={{
                color: palette.ripple,
                borderless: true,
                foreground: true,
                radius: diameter / 2,
            }}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
            <View aria-hidden style={[styles.disc, disc]}>
                <Ionicons name={icon} size={22} color={accent ? palette.onAccent : palette.text} />
            </View>
        </Pressable>
    );
}
