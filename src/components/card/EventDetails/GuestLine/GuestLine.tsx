import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { directionOf } from '@/components/card/direction';
import { REPLY_TONES } from '@/components/card/replyTones';
import { lineHeightAt, useTextScale } from '@/components/card/textScale';
import BodyText from '@/components/ui/BodyText/BodyText';
import { isOrganizer, personWords, replyWords } from '@/events/words/guestWords';
import { usePalette } from '@/state/appearance';
import type { Guest, Person } from '@/types/Calendar';
import { ICON_SIZE } from '../DetailRow/DetailRow.styles';
import { styles } from './GuestLine.styles';

interface GuestLineProps {
    guest: Guest;
    organizer: Person | undefined;
    colleague: boolean;
}

const ICONS = {
    yes: 'checkmark-circle',
    maybe: 'help-circle',
    no: 'close-circle',
    none: 'ellipse-outline',
} as const;

export default memo(function GuestLine({ guest, organizer, colleague }: GuestLineProps) {
    const palette = usePalette();
    const height = lineHeightAt(useTextScale().scale);
    const name = personWords(guest, colleague);
    // Anyone can call themselves anything, so the address is shown too.
    const details = [
        isOrganizer(guest, organizer) ? 'Organiser' : replyWords(guest.reply),
        guest.email !== name && guest.email,
    ];
    return (
        <View accessible style={[styles.line, { height }]}>
            <Ionicons
                aria-hidden
                name={ICONS[guest.reply]}
                size={ICON_SIZE}
                color={palette[REPLY_TONES[guest.reply]]}
            />
            <View style={styles.words}>
                <BodyText numberOfLines={1} style={directionOf(name)}>
                    {name}
                </BodyText>
                <BodyText size="caption" tone="mutedText" numberOfLines={1}>
                    {details.filter(Boolean).join(' · ')}
                </BodyText>
            </View>
        </View>
    );
});
