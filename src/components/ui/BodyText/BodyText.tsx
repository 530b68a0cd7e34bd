import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/state/appearance';
import { typefaces, typeSizes, type Palette } from '@/Tokens';

interface BodyTextProps extends TextProps {
    size?: keyof typeof typeSizes;
    weight?: keyof typeof typefaces;
    tone?: Exclude<keyof Palette, 'isDark'>;
}

/** All text in the app: Inter, in the theme's sizes and colours. */
export default function BodyText({
    size = 'body',
    weight = 'regular',
    tone = 'text',
    style,
    ...text
}: BodyTextProps) {
    const fontSize = typeSizes[size];
    const look = {
        fontSize,
        lineHeight: Math.round(fontSize * 1.3),
        fontFamily: typefaces[weight],
        color: usePalette()[tone],
    };
    return <Text style={[look, style]} {...text} />;
}
