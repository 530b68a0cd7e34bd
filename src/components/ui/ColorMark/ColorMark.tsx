import { View } from 'react-native';
import { usePalette } from '@/state/appearance';
import { styles } from './ColorMark.styles';
import { edgeColor } from './edgeColor';

interface ColorMarkProps {
    color: string;
}

/** A small capsule in a calendar's colour. */
export default function ColorMark({ color }: ColorMarkProps) {
    return (
        <View
            style={[styles.mark, { backgroundColor: color, borderColor: edgeColor(color, usePalette()) }]}
        />
    );
}
