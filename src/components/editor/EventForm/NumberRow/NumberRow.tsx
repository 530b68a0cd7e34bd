import type { ReactNode } from 'react';
import FieldRow from '@/components/ui/FieldRow/FieldRow';
import TextBox from '../TextBox/TextBox';

interface NumberRowProps {
    label: string;
    /** The field's name for a screen reader, where the label alone is not enough. */
    name?: string;
    value: string;
    problem?: string;
    autoFocus?: boolean;
    onChangeText: (text: string) => void;
    /** Shown after the number. */
    children?: ReactNode;
}

export default function NumberRow({ label, name = label, problem, children, ...box }: NumberRowProps) {
    return (
        <FieldRow label={label} problem={problem}>
            <TextBox numeric label={name} invalid={!!problem} {...box} />
            {children}
        </FieldRow>
    );
}
