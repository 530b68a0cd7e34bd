import { memo, useMemo } from 'react';
import { Pressable, Text } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import { directions } from '@/components/card/direction';
import BodyText from '@/components/ui/BodyText/BodyText';
import { readWholeNotes } from '@/events/invitation/invitation';
import type { EventRecord } from '@/types/Calendar';
import type { Notes, Run } from '@/types/Invitation';
import Chevron from '../Chevron/Chevron';
import DetailRow from '../DetailRow/DetailRow';
import { useStyles } from './NotesRow.styles';

interface NotesRowProps {
    event: EventRecord;
    /** The start of what a person wrote. */
    lead: Notes;
    expanded: boolean;
    onToggle: () => void;
}

const ICON = 'document-text-outline';

export default memo(function NotesRow({ event, lead, expanded, onToggle }: NotesRowProps) {
    const styles = useStyles();
    const { run } = useCard();
    const { passages, cut } = useMemo(
        () => (expanded ? readWholeNotes(event) : lead),
        [event, lead, expanded],
    );
    const folds = lead.cut || lead.folded;
    const label = expanded ? 'Show less' : lead.folded ? 'Show the whole invitation' : 'Show more';
    if (passages.length === 0)
        return (
            folds && <DetailRow icon={ICON} main={label} action={{ label, expanded, onPress: onToggle }} />
        );

    function styled({ text, bold, href }: Run, index: number) {
        if (!bold && !href) return text;
        const link = href && ({ role: 'link', onPress: () => run({ kind: 'link', href }) } as const);
        return (
            <Text key={index} {...link} style={[bold && styles.bold, !!href && styles.link]}>
                {text}
            </Text>
        );
    }

    return (
        <>
            <DetailRow icon={ICON}>
                {passages.map(({ rightToLeft, runs }, index) => (
                    <BodyText
                        key={index}
                        selectable
                        style={rightToLeft ? directions.rightToLeft : directions.leftToRight}
                    >
                        {runs.map(styled)}
                        {cut && index === passages.length - 1 && '…'}
                    </BodyText>
                ))}
                {cut && expanded && (
                    <BodyText size="caption" tone="mutedText" style={styles.limit}>
                        These notes are too long to show in full. The event keeps all of them.
                    </BodyText>
                )}
            </DetailRow>
            {folds && (
                <Pressable
                    role="button"
                    aria-label={label}
                    aria-expanded={expanded}
                    onPress={() => onToggle()}
                    style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
                >
                    <BodyText size="caption" weight="semibold" tone="mutedText" style={styles.label}>
                        {label}
                    </BodyText>
                    <Chevron open={expanded} size={14} />
                </Pressable>
            )}
        </>
    );
});
