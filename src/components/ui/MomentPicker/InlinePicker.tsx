import DateTimePicker from '@react-native-community/datetimepicker';
import { usePalette } from '@/state/appearance';
import { useRegion } from '@/state/region';
import { nativePickerProps, type MomentPickerProps } from './pickerProps';

/** iOS's compact picker, which follows the phone's 24-hour setting by itself. */
export default function InlinePicker(props: MomentPickerProps) {
    const zone = useRegion((region) => region.zone);
    return (
        <DateTimePicker
            {...nativePickerProps(props, zone)}
            display="compact"
            accessibilityLabel={props.label}
            accentColor={usePalette().accentText}
            disabled={props.disabled}
        />
    );
}
