import Ionicons from '@expo/vector-icons/Ionicons';
import { useRef } from 'react';
import type { View } from 'react-native';
import { moveFocusTo } from '@/services/accessibility';
import { usePalette } from '@/state/appearance';
import { ask, type Choice } from '@/state/question';
import BodyText from '../BodyText/BodyText';
import ColorMark from '../ColorMark/ColorMark';
import ListRow from '../ListRow/ListRow';
import { styles } from './SelectRow.styles';

interface SelectRowProps<Value> {
    label: string;
    choices: Choice<Value>[];
    value: Value;
    disabled?: boolean;
    onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a dialog to change it. */
export default function SelectRow<Value>({
    label,
    choices,
    value,
    disabled,
    onChange,
}: SelectRowProps<Value>) {
    const palette = usePalette();
    const row = useRef<View>(null);
    const current = choices.find((choice) => choice.value === value);

    async function choose() {
        const chosen = await ask({ title: label, choices, current: value });
        if (chosen !== undefined) onChange(chosen);
        moveFocusTo(row.current);
    }

    return (
        <ListRow
            ref={row}
            label={label}
            aria-label={`${label}, ${current?.label}`}
            disabled={disabled}
            onPress={choose}
        >
            {current?.color && <ColorMark color={current.color} />}
            <BodyText tone="mutedText" numberOfLines={current?.color ? 1 : 2} style={styles.value}>
                {current?.label}
            </BodyText>
            <Ionicons
                aria-hidden
                name={disabled ? 'lock-closed-outline' : 'chevron-down'}
                size={18}
                color={palette.mutedText}
            />
        </ListRow>
    );
}
