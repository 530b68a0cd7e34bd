import Ionicons from '@expo/vector-icons/Ionicons';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/state/appearance';
import BodyText from '../BodyText/BodyText';
import { styles } from './PillButton.styles';

interface PillButtonProps {
    label: string;
    onPress: () => void;
    icon?: keyof typeof Ionicons.glyphMap;
    accent?: boolean;
    disabled?: boolean;
    /** Shows that its work is under way. */
    busy?: boolean;
    style?: StyleProp<ViewStyle>;
}

export default function PillButton({ label, onPress, icon, accent, disabled, busy, style }: PillButtonProps) {
    const palette = usePalette();
    const tone = accent ? 'onAccent' : 'text';
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={busy}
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
            <BodyText weight="semibold" tone={tone} style={[styles.label, busy && styles.unseen]}>
                {label}
            </BodyText>
            {busy && (
                <ActivityIndicator
                    aria-label="In progress"
                    color={palette[tone]}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </Pressable>
    );
}
