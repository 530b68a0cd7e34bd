import RadioRow from '@/components/ui/RadioRow/RadioRow';
import RowGroup from '@/components/ui/RowGroup/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { setPreference, usePreferences } from '@/state/preferences';

const MODES = [
    { mode: 'richVisuals', label: 'Rich Visuals', detail: 'Glow, particles and a moving sky' },
    { mode: 'powerSaver', label: 'Power Saver', detail: 'A simpler scene that uses less battery' },
] as const;

export default function DisplayGroup() {
    const { displayMode, reduceMotion } = usePreferences();
    return (
        <>
            <RowGroup title="Display mode" role="radiogroup">
                {MODES.map(({ mode, ...words }) => (
                    <RadioRow
                        key={mode}
                        {...words}
                        checked={mode === displayMode}
                        onPress={() => setPreference('displayMode', mode)}
                    />
                ))}
            </RowGroup>
            <RowGroup note="Capsules fade instead of breaking open.">
                <SwitchRow
                    label="Reduce motion"
                    value={reduceMotion}
                    onChange={(value) => setPreference('reduceMotion', value)}
                />
            </RowGroup>
        </>
    );
}
