import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Pressable } from 'react-native';
import { usePalette } from '@/state/appearance';
import { useRegion } from '@/state/region';
import BodyText from '../BodyText/BodyText';
import { useStyles } from './MomentPicker.styles';
import { dialogProps, nativePickerProps, type MomentPickerProps } from './pickerProps';
import { useMomentWords } from './useMomentWords';

/** Android's pickers are dialogs, opened by a call: as components they reopen whenever they are rendered. */
export default function DialogPicker(props: MomentPickerProps) {
    const styles = useStyles();
    const { zone } = useRegion();
    const words = useMomentWords(props);

    const open = () => DateTimePickerAndroid.open({ ...nativePickerProps(props, zone), ...dialogProps() });

    return (
        <Pressable
            role="button"
            aria-label={`${props.label}, ${words}`}
            disabled={props.disabled}
            onPress={open}
            android_ripple={{ color: usePalette().ripple, foreground: true }}
            style={styles.chip}
        >
            <BodyText style={styles.digits} tone={props.disabled ? 'mutedText' : 'text'}>
                {words}
            </BodyText>
        </Pressable>
    );
}
