import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { directionOf } from '@/components/card/direction';
import { useTextScale } from '@/components/card/textScale';
import BodyText from '@/components/ui/BodyText/BodyText';
import { usePalette } from '@/state/appearance';
import Chevron from '../Chevron/Chevron';
import { ICON_SIZE, styles } from './DetailRow.styles';

type IconName = keyof typeof Ionicons.glyphMap;

/** What a tap on a row does: it leaves the app, which its icon shows, or it opens a fold. */
type RowAction = { label: string; onPress: () => void } & ({ icon: IconName } | { expanded: boolean });

interface DetailRowProps {
    icon: IconName;
    main?: string;
    /** A quieter second line. */
    detail?: string;
    action?: RowAction;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

export default function DetailRow({ icon, main, detail, action, style, children }: DetailRowProps) {
    const palette = usePalette();
    // Icons keep their size, and stay level with the first line of text at any size.
    const level = { marginTop: ((useTextScale().scale - 1) * ICON_SIZE) / 2 };
    const direction = directionOf(main ?? '');
    const lead = (
        <View style={styles.lead}>
            <Ionicons
                aria-hidden
                name={icon}
                size={ICON_SIZE}
                color={palette.mutedText}
                style={[styles.icon, level]}
            />
            <View style={styles.body}>
                {main !== undefined && <BodyText style={direction}>{main}</BodyText>}
                {!!detail && (
                    <BodyText size="caption" tone="mutedText" style={direction}>
                        {detail}
                    </BodyText>
                )}
                {children}
            </View>
        </View>
    );
    if (!action)
        return (
            <View accessible={!children} style={[styles.row, style]}>
                {lead}
            </View>
        );
    return (
        <Pressable
            role="button"
            aria-label={action.label}
            aria-expanded={'expanded' in action ? action.expanded : undefined}
            onPress={() => action.onPress()}
            android_ripple={{ color: palette.ripple }}
            style={({ pressed }) => [styles.row, styles.tappable, style, pressed && styles.pressed]}
        >
            {lead}
            <View aria-hidden style={styles.trailing}>
                {'expanded' in action ? (
                    <Chevron open={action.expanded} />
                ) : (
                    <Ionicons name={action.icon} size={ICON_SIZE} color={palette.accentText} />
                )}
            </View>
        </Pressable>
    );
}
