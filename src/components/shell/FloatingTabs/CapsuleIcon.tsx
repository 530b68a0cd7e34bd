import Svg, { G, Line, Rect } from 'react-native-svg';
import { usePalette } from '@/state/appearance';

interface CapsuleIconProps {
    focused: boolean;
    color: string;
    size: number;
}

export default function CapsuleIcon({ focused, color, size }: CapsuleIconProps) {
    const { card } = usePalette();
    return (
        <Svg width={size} height={size} viewBox="-12 -12 24 24">
            <G transform="rotate(-45)" stroke={color} strokeWidth={1.6}>
                <Rect x={-11} y={-4.6} width={22} height={9.2} rx={4.6} fill={focused ? color : 'none'} />
                <Line x1={0} x2={0} y1={-5.4} y2={5.4} stroke={focused ? card : color} />
            </G>
        </Svg>
    );
}
