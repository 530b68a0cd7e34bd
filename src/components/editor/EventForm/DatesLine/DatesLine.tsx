import { useMemo } from 'react';
import BodyText from '@/components/ui/BodyText/BodyText';
import { datesLine } from '@/events/editing/datesLine';
import type { Editing } from '@/events/editing/draft';
import { useMinute } from '@/state/minute';
import { useRegion } from '@/state/region';
import { styles } from './DatesLine.styles';

interface DatesLineProps {
    editing: Editing;
}

export default function DatesLine({ editing: { task, opened, draft, zone } }: DatesLineProps) {
    const formats = useRegion((region) => region.formats);
    const now = useMinute(false);
    const { times, repeat } = draft;
    // A long series is slow to count, so typing in another field must not count it again.
    const line = useMemo(
        () => datesLine({ task, opened, draft: { ...opened, times, repeat }, zone }, { zone, formats, now }),
        [task, opened, times, repeat, zone, formats, now],
    );
    if (!line) return null;
    return (
        <BodyText
            testID="repeat-dates"
            aria-live="polite"
            size="caption"
            tone={line.refused ? 'danger' : 'mutedText'}
            style={styles.line}
        >
            {line.text}
        </BodyText>
    );
}
