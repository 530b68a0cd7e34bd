import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import BodyText from '../BodyText/BodyText';
import { useStyles } from './RowGroup.styles';

interface RowGroupProps extends Pick<ViewProps, 'role'> {
    title?: string;
    /** Small print under the rows. */
    note?: string;
    children: ReactNode;
}

export default function RowGroup({ title, note, role, children }: RowGroupProps) {
    const styles = useStyles();
    return (
        <View style={styles.group}>
            {!!title && (
                <BodyText
                    role="heading"
                    size="caption"
                    weight="semibold"
                    tone="mutedText"
                    style={styles.aside}
                >
                    {title}
                </BodyText>
            )}
            <View role={role} aria-label={role && title} style={styles.rows}>
                {children}
            </View>
            {!!note && (
                <BodyText size="caption" tone="mutedText" style={styles.aside}>
                    {note}
                </BodyText>
            )}
        </View>
    );
}
