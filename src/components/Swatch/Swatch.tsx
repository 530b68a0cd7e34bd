import { View } from 'react-native';
import { styles } from './Swatch.styles';

interface SwatchProps {
    color: string;
}

/** A calendar's colour, as a small capsule. */
export default function Swatch({ color }: SwatchProps) {
    return <View style={[styles.capsule, { backgroundColor: color }]} />;
}
