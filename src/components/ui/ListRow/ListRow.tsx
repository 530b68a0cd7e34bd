import type { ReactNode, Ref } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { usePalette } from '@/state/appearance';
import BodyText from '../BodyText/BodyText';
import ColorMark from '../ColorMark/ColorMark';
import { useStyles } from './ListRow.styles';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
    ref?: Ref<View>;
    label: string;
    detail?: string;
    /** A calendar's colour, drawn as a small capsule. */
    color?: string;
    tone?: 'text' | 'danger' | 'accentText';
    /** Shown at the row's end. */
    children?: ReactNode;
}

/** A row that can be pressed: in Settings, the editor and dialogs. */
export default function ListRow({ label, detail, color, tone, children, ...pressable }: ListRowProps) {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <Pressable
            role="button"
            aria-label={detail ? `${label}, ${detail}` : label}
            android_ripple={{ color: palette.ripple }}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            {...pressable}
        >
            {color && <ColorMark color={color} />}
            <View style={styles.words}>
                <BodyText tone={pressable.disabled ? 'mutedText' : tone}>{label}</BodyText>
                {!!detail && (
                    <BodyText size="caption" tone="mutedText">
                        {detail}
                    </BodyText>
                )}
            </View>
            {children}
        </Pressable>
    );
}
