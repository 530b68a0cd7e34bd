import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/state/appearance';
import BodyText from '../BodyText/BodyText';
import { styles } from './PillButton.styles';

interface PillButtonProps {
    label: string;
    onPress: () => void;
    icon?: keyof typeof Ionicons.glyphMap;
    accent?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export default function PillButton({ label, onPress, icon, accent, disabled, style }: PillButtonProps) {
    const palette = usePalette();
    const tone = accent ? 'onAccent' : 'text';
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            android_ripple={{ color: palette.ripple, foreground: true }}
            style={({ pressed }) => [
                styles.pill,
                { backgroundColor: accent ? palette.accent : palette.control },
                style,
                (pressed || disabled) && styles.dimmed,
            ]}
        >
            {icon && <Ionicons aria-hidden name={icon} size={19} color={palette[tone]} />}
            <BodyText weight="semibold" tone={tone} style={styles.label}>
                {label}
            </BodyText>
        </Pressable>
    );
}
