import { Platform } from 'react-native';
import DialogPicker from './DialogPicker';
import InlinePicker from './InlinePicker';
import type { MomentPickerProps } from './pickerProps';

/** The phone's own date or time picker. */
export default function MomentPicker(props: MomentPickerProps) {
    return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
