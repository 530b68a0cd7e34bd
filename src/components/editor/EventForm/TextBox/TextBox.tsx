import { useContext } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/state/appearance';
import { SavingContext } from '../savingContext';
import { useStyles } from './TextBox.styles';

export interface TextBoxProps extends TextInputProps {
    label: string;
    invalid?: boolean;
    numeric?: boolean;
}

const FOR_NUMBERS = { inputMode: 'numeric', selectTextOnFocus: true } as const;

export default function TextBox({ label, invalid, numeric, readOnly, ...input }: TextBoxProps) {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <TextInput
            aria-label={label}
            autoComplete="off"
            readOnly={useContext(SavingContext) || readOnly}
            cursorColor={palette.accent}
            selectionHandleColor={palette.accent}
            // iOS tints its cursor and handles with this. Android paints it behind the text, as it is.
            selectionColor={Platform.OS === 'android' ? `${palette.accent}55` : palette.accent}
            style={[
                styles.box,
                numeric && styles.number,
                input.multiline && styles.lines,
                readOnly && styles.fixed,
                invalid && styles.invalid,
            ]}
            {...(numeric && FOR_NUMBERS)}
            {...input}
        />
    );
}
