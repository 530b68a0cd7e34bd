import { Text } from 'react-native';
import { directionOf } from '@/components/card/direction';
import BodyText from '@/components/ui/BodyText/BodyText';
import { usePalette } from '@/state/appearance';

interface RowTextProps {
    main: string;
    /** Follows on the same line, more quietly. */
    detail?: string;
}

export default function RowText({ main, detail }: RowTextProps) {
    const color = usePalette().mutedText;
    return (
        <BodyText style={directionOf(main)}>
            {main}
            {!!detail && <Text style={{ color }}>{detail}</Text>}
        </BodyText>
    );
}
