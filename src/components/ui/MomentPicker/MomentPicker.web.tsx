import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { MINUTE } from '@/Limits';
import { usePalette } from '@/state/appearance';
import { typefaces, typeSizes } from '@/Tokens';
import BodyText from '../BodyText/BodyText';
import { useStyles } from './MomentPicker.styles';
import type { MomentPickerProps } from './pickerProps';
import { useMomentWords } from './useMomentWords';

const clockText = (minutes: number) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

/** The browser's own input lies unseen over our wording of the value, and shows itself when it is typed in. */
export default function MomentPicker(props: MomentPickerProps) {
    const { label, mode, value, disabled, onChange } = props;
    const styles = useStyles();
    const palette = usePalette();
    const words = useMomentWords(props);
    const [typing, setTyping] = useState(false);

    function take(input: HTMLInputElement) {
        if (!input.value || !input.validity.valid) return;
        onChange(
            mode === 'date'
                ? { ...value, date: input.value }
                : { ...value, minutes: input.valueAsNumber / MINUTE },
        );
    }

    const look: CSSProperties = {
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        boxSizing: 'border-box',
        opacity: typing ? 1 : 0,
        cursor: disabled ? 'default' : 'pointer',
        colorScheme: palette.isDark ? 'dark' : 'light',
        font: `${typeSizes.caption}px ${typefaces.regular}`,
    };

    return (
        <View style={[styles.chip, typing && styles.typing]}>
            <BodyText aria-hidden style={styles.digits} tone={disabled ? 'mutedText' : 'text'}>
                {words}
            </BodyText>
            <input
                type={mode}
                aria-label={label}
                disabled={disabled}
                max={mode === 'date' ? '9000-12-31' : undefined}
                value={mode === 'date' ? value.date : clockText(value.minutes)}
                onChange={({ target }) => take(target)}
                onClick={({ currentTarget }) => currentTarget.showPicker()}
                onKeyUp={() => setTyping(true)}
                onBlur={() => setTyping(false)}
                style={look}
            />
        </View>
    );
}
