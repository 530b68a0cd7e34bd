import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { usePalette } from '@/state/appearance';
import { ICON_SIZE, styles } from './DetailRow.styles';

type IconName = keyof typeof Ionicons.glyphMap;

interface DetailRowProps {
    icon: IconName;
    /** Makes the whole row a link. */
    link?: { label: string; icon: IconName; onPress: () => void };
    children: ReactNode;
}

export default function DetailRow({ icon, link, children }: DetailRowProps) {
    const palette = usePalette();
    // Icons keep their size, and stay level with the first line of text at any size.
    const level = { marginTop: ((useWindowDimensions().fontScale - 1) * ICON_SIZE) / 2 };
    const content = (
        <>
            <Ionicons
                aria-hidden
                name={icon}
                size={ICON_SIZE}
                color={palette.mutedText}
                style={[styles.icon, level]}
            />
            <View style={styles.body}>{children}</View>
        </>
    );
    if (!link) return <View style={styles.row}>{content}</View>;
    return (
        <Pressable
            role="button"
            aria-label={link.label}
            onPress={() => link.onPress()}
            android_ripple={{ color: palette.ripple }}
            style={({ pressed }) => [styles.row, styles.tappable, pressed && styles.pressed]}
        >
            {content}
            <Ionicons
                aria-hidden
                name={link.icon}
                size={ICON_SIZE - 2}
                color={palette.accentText}
                style={[styles.icon, styles.trailing, level]}
            />
        </Pressable>
    );
}
