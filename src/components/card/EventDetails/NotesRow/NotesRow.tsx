import { memo, useMemo, useState } from 'react';
import { Text } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import { directions } from '@/components/card/direction';
import FoldToggle from '@/components/card/FoldToggle/FoldToggle';
import BodyText from '@/components/ui/BodyText/BodyText';
import type { Run } from '@/events/notes/html';
import { readNotes } from '@/events/notes/notes';
import { blankNotes } from '../blankCard';
import DetailRow from '../DetailRow/DetailRow';
import { useStyles } from './NotesRow.styles';

interface NotesRowProps {
    /** Null while the card is closed. */
    source: string | null;
}

export default memo(function NotesRow({ source }: NotesRowProps) {
    const styles = useStyles();
    const { run } = useCard();
    const [expandedSource, setExpandedSource] = useState<string | null>(null);
    if (expandedSource !== null && expandedSource !== source) setExpandedSource(null);
    const expanded = source !== null && expandedSource === source;
    const { passages, cut } = useMemo(
        () => (source === null ? blankNotes : readNotes(source, expanded)),
        [source, expanded],
    );
    if (passages.length === 0 && !cut && !expanded) return null;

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
        <DetailRow icon="document-text-outline">
            {passages.map(({ rightToLeft, runs }, index) => (
                <BodyText
                    key={index}
                    selectable
                    tone="mutedText"
                    style={[styles.text, rightToLeft ? directions.rightToLeft : directions.leftToRight]}
                >
                    {runs.map(styled)}
                    {cut && index === passages.length - 1 && '…'}
                </BodyText>
            ))}
            {cut && expanded && (
                <BodyText size="caption" style={styles.limit}>
                    These notes are too long to show in full. The event keeps all of them.
                </BodyText>
            )}
            {(cut || expanded) && (
                <FoldToggle
                    label={expanded ? 'Show less' : 'Show more'}
                    expanded={expanded}
                    onPress={() => setExpandedSource(expanded ? null : source)}
                    style={styles.toggle}
                />
            )}
        </DetailRow>
    );
});
