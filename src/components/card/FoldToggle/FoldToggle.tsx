import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import { usePalette } from '@/state/appearance';
import { styles } from './FoldToggle.styles';

interface FoldToggleProps {
    label: string;
    expanded?: boolean;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

export default function FoldToggle({ label, expanded = false, onPress, style }: FoldToggleProps) {
    const color = usePalette().text;
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-expanded={expanded}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.toggle, style, pressed && styles.pressed]}
        >
            <BodyText size="caption" weight="semibold" style={styles.label}>
                {label}
            </BodyText>
            <Ionicons aria-hidden name={expanded ? 'chevron-up' : 'chevron-down'} size={15} color={color} />
        </Pressable>
    );
}
