import { View } from 'react-native';
import { useStyles } from './ColorMark.styles';

interface ColorMarkProps {
    color: string;
}

/** A small capsule in a calendar's colour. */
export default function ColorMark({ color }: ColorMarkProps) {
    return <View style={[useStyles().mark, { backgroundColor: color }]} />;
}
