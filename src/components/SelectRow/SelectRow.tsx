import Ionicons from '@expo/vector-icons/Ionicons';
import ListRow from '@/components/ListRow/ListRow';
import { usePalette } from '@/state/appearance';
import { ask, type Choice } from '@/state/question';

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
    const current = choices.find((choice) => choice.value === value);

    async function choose() {
        const chosen = await ask({ title: label, choices, current: value });
        if (chosen !== undefined) onChange(chosen);
    }

    return (
        <ListRow
            label={label}
            detail={current?.label}
            color={current?.color}
            disabled={disabled}
            onPress={choose}
        >
            <Ionicons
                aria-hidden
                name={disabled ? 'lock-closed-outline' : 'chevron-down'}
                size={18}
                color={palette.mutedText}
            />
        </ListRow>
    );
}
