import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '@/state/appearance';
import ListRow from '../ListRow/ListRow';

interface RadioRowProps {
    label: string;
    detail?: string;
    color?: string;
    checked: boolean;
    onPress: () => void;
}

export default function RadioRow({ checked, ...row }: RadioRowProps) {
    const palette = usePalette();
    return (
        <ListRow role="radio" aria-checked={checked} {...row}>
            <Ionicons
                aria-hidden
                name={checked ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={checked ? palette.accent : palette.mutedText}
            />
        </ListRow>
    );
}
