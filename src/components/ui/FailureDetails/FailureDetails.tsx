import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { copyText } from '@/services/clipboard';
import { useAgenda } from '@/state/agenda';
import { usePalette } from '@/state/appearance';
import BodyText from '../BodyText/BodyText';
import ListRow from '../ListRow/ListRow';
import RowGroup from '../RowGroup/RowGroup';
import { styles } from './FailureDetails.styles';
import { failureReport } from './failureReport';

interface FailureDetailsProps {
    error: unknown;
    /** Shown as it is, so it must hold no event text. */
    log?: string;
}

/** The evidence of a failure, folded away. It leaves the app only if the user copies it. */
export default function FailureDetails({ error, log }: FailureDetailsProps) {
    const palette = usePalette();
    const [report] = useState(() =>
        [log, failureReport(error, useAgenda.getState().events)].filter(Boolean).join('\n\n'),
    );
    const [open, setOpen] = useState(false);
    const [copyLabel, setCopyLabel] = useState('Copy details');

    useEffect(() => {
        // eslint-disable-next-line no-console -- the one log: development builds only, and free of event text
        if (__DEV__) console.error(report);
    }, [report]);

    const copy = () =>
        copyText(report).then(
            () => setCopyLabel('Copied'),
            () => setCopyLabel('Not copied. Try again'),
        );

    return (
        <View style={styles.fold}>
            <RowGroup>
                <ListRow label="Details" aria-expanded={open} onPress={() => setOpen(!open)}>
                    <Ionicons
                        aria-hidden
                        name={open ? 'chevron-up' : 'chevron-down'}
                        size={18}
                        color={palette.mutedText}
                    />
                </ListRow>
                {open && (
                    <>
                        <ScrollView nestedScrollEnabled style={styles.report}>
                            <BodyText selectable size="caption" tone="mutedText">
                                {report}
                            </BodyText>
                        </ScrollView>
                        <ListRow label={copyLabel} tone="accentText" onPress={copy} />
                    </>
                )}
            </RowGroup>
        </View>
    );
}
