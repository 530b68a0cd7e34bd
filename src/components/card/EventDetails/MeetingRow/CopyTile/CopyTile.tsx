import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import { directions } from '@/components/card/direction';
import BodyText from '@/components/ui/BodyText/BodyText';
import { announce } from '@/services/accessibility';
import { usePalette } from '@/state/appearance';
import { useStyles } from './CopyTile.styles';

interface CopyTileProps {
    name: string;
    shown: string;
    /** What a tap copies. */
    text: string;
}

const CONFIRMED_MS = 1600;

/** It confirms in place, as a toast would cover the Join button that is wanted next. */
export default function CopyTile({ name, shown, text }: CopyTileProps) {
    const styles = useStyles();
    const palette = usePalette();
    const { run } = useCard();
    const [copy, setCopy] = useState<{ text: string } | null>(null);
    useEffect(() => {
        if (!copy) return;
        announce('Copied');
        const timer = setTimeout(() => setCopy(null), CONFIRMED_MS);
        return () => clearTimeout(timer);
    }, [copy]);
    const copied = copy?.text === text;
    return (
        <Pressable
            role="button"
            aria-label={`Copy ${name} ${shown}`}
            onPress={() => run({ kind: 'clipboard', text, onCopied: () => setCopy({ text }) })}
            android_ripple={{ color: palette.ripple }}
            style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
        >
            <View style={styles.name}>
                <BodyText size="fine" tone={copied ? 'success' : 'mutedText'}>
                    {copied ? 'Copied' : name}
                </BodyText>
                <Ionicons
                    aria-hidden
                    name={copied ? 'checkmark' : 'copy-outline'}
                    size={13}
                    color={copied ? palette.success : palette.accentText}
                />
            </View>
            <BodyText weight="semibold" style={[styles.value, directions.leftToRight]}>
                {shown}
            </BodyText>
        </Pressable>
    );
}
