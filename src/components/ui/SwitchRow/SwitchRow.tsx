import { Switch, View } from 'react-native';
import { usePalette } from '@/state/appearance';
import { palettes } from '@/Tokens';
import ListRow from '../ListRow/ListRow';

interface SwitchRowProps {
    label: string;
    detail?: string;
    color?: string;
    disabled?: boolean;
    value: boolean;
    onChange: (value: boolean) => void;
}

const THUMB = palettes.light.card;

/** The whole row is the control, so that it is large enough for a thumb. */
export default function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
    const palette = usePalette();
    return (
        <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
            <View aria-hidden {...{ inert: true }} style={{ pointerEvents: 'none' }}>
                <Switch
                    value={value}
                    disabled={row.disabled}
                    trackColor={{ false: palette.mutedText, true: palette.accent }}
                    thumbColor={THUMB}
                    {...{ activeThumbColor: THUMB }}
                />
            </View>
        </ListRow>
    );
}
