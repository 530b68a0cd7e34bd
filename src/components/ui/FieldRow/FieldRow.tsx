import type { ReactNode } from 'react';
import { View } from 'react-native';
import BodyText from '../BodyText/BodyText';
import FieldProblem from '../FieldProblem/FieldProblem';
import { styles } from './FieldRow.styles';

interface FieldRowProps {
    label: string;
    problem?: string;
    children?: ReactNode;
}

/** A label with its controls beside it, or under it where they do not fit. */
export default function FieldRow({ label, problem, children }: FieldRowProps) {
    return (
        <>
            <View style={styles.row}>
                <BodyText style={styles.label}>{label}</BodyText>
                <View style={styles.controls}>{children}</View>
            </View>
            <FieldProblem message={problem} />
        </>
    );
}
