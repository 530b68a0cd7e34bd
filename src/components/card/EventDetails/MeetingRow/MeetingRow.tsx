import { memo } from 'react';
import { View } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import { useTextScale } from '@/components/card/textScale';
import { webAddressOf } from '@/events/invitation/links';
import { digitsOf } from '@/events/invitation/phoneNumbers';
import type { DialIn, Meeting } from '@/types/Invitation';
import DetailRow from '../DetailRow/DetailRow';
import CopyTile from './CopyTile/CopyTile';
import { styles } from './MeetingRow.styles';

interface MeetingRowProps {
    meeting: Meeting;
    /** Whether the main button is Join. When it no longer is, a call that runs over can still be opened here. */
    joinsBelow: boolean;
}

const codesOf = ({ href }: DialIn) => href.replaceAll('%23', '#').split(/[,;]+/).slice(1);

/** The number, and all that is keyed in after it. */
const dialWords = (dialIn: DialIn) => [dialIn.number, codesOf(dialIn).join(' ')].filter(Boolean).join(' · ');

/** Codes that stand on the tiles below need not take a second line. */
function briefDialWords(dialIn: DialIn, { id, passcode }: Meeting): string {
    const onTiles = [id?.replaceAll(' ', ''), passcode];
    const saysMore = codesOf(dialIn).some((code) => !onTiles.includes(digitsOf(code)));
    return saysMore ? dialWords(dialIn) : `Dial in on ${dialIn.number}`;
}

/** All that it takes to get into a call. */
export default memo(function MeetingRow({ meeting, joinsBelow }: MeetingRowProps) {
    const { run } = useCard();
    const { large } = useTextScale();
    const { service, href, id, passcode, dialIn } = meeting;
    const open = {
        icon: 'open-outline',
        label: `${service}, open the call`,
        onPress: () => run({ kind: 'link', href }),
    } as const;
    const dial =
        dialIn &&
        ({
            icon: 'call',
            label: `${service}, dial in on ${dialWords(dialIn)}`,
            onPress: () => run({ kind: 'link', href: dialIn.href }),
        } as const);
    const dialsFirst = joinsBelow && dial;
    return (
        <>
            <DetailRow
                icon="videocam-outline"
                main={service}
                detail={dialsFirst ? briefDialWords(dialIn, meeting) : webAddressOf(href)?.host}
                action={dialsFirst ? dial : open}
            />
            {!!(id || passcode) && (
                <View style={[styles.tiles, large && styles.fullWidth]}>
                    {!!id && <CopyTile name="Meeting ID" shown={id} text={id.replaceAll(' ', '')} />}
                    {!!passcode && <CopyTile name="Passcode" shown={passcode} text={passcode} />}
                </View>
            )}
            {dial && !dialsFirst && (
                <DetailRow icon="call-outline" main="Dial in" detail={dialWords(dialIn)} action={dial} />
            )}
        </>
    );
});
