import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dialogProps, nativePickerProps } from '@/components/ui/MomentPicker/pickerProps';
import PillButton from '@/components/ui/PillButton/PillButton';
import { stepDays } from '@/runtime/view/steering';
import { usePalette } from '@/state/appearance';
import { useRegion } from '@/state/region';
import { sizes } from '@/Tokens';
import { useStyles } from './DayPicker.styles';
import { PICKER_LABEL, type DayPickerProps } from './dayPickerProps';

const NOON = 12 * 60;
/** A screen reader takes the swipe for itself, so the heading offers the same steps. */
const DAY_ACTIONS = [
    { name: 'nextDay', label: 'Next day' },
    { name: 'previousDay', label: 'Previous day' },
];

/** Opens the phone's own date picker: Android's dialog, or iOS's calendar, which only comes as a view. */
export default function DayPicker({ date, onPick, children }: DayPickerProps) {
    const styles = useStyles();
    const { accentText } = usePalette();
    const zone = useRegion((region) => region.zone);
    const top = useSafeAreaInsets().top + sizes.topBar;
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const picker = () =>
        nativePickerProps(
            { mode: 'date', value: { date, minutes: NOON }, onChange: (picked) => onPick(picked.date) },
            zone,
        );

    return (
        <>
            <Pressable
                role="button"
                accessibilityHint={PICKER_LABEL}
                accessibilityActions={DAY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) =>
                    stepDays(nativeEvent.actionName === 'nextDay' ? 1 : -1)
                }
                onPress={() =>
                    Platform.OS === 'android'
                        ? DateTimePickerAndroid.open({ ...picker(), ...dialogProps() })
                        : setOpen(true)
                }
                style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
                {children}
            </Pressable>
            {open && (
                <Modal transparent animationType="fade" onRequestClose={close}>
                    <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={close} />
                    <View style={[styles.sheet, { marginTop: top }]} onAccessibilityEscape={close}>
                        <DateTimePicker {...picker()} display="inline" accentColor={accentText} />
                        <PillButton label="Done" onPress={close} />
                    </View>
                </Modal>
            )}
        </>
    );
}
