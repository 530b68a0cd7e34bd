import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import PillButton from '@/components/ui/PillButton/PillButton';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { chromeOpacity } from '@/runtime/breakOpen/backdrop';
import { showTime } from '@/runtime/view/steering';
import { isSampleCalendar } from '@/services/calendar/calendarStore';
import RangeHeading from './RangeHeading';
import { useStyles } from './TimelineBar.styles';

interface TimelineBarProps {
    onAdd: () => void;
}

export default function TimelineBar({ onAdd }: TimelineBarProps) {
    const styles = useStyles();
    const fading = useAnimatedStyle(() => ({ opacity: chromeOpacity.get() }));

    return (
        <Animated.View style={[styles.bar, { top: useSafeAreaInsets().top }, fading]}>
            <View style={styles.titles}>
                <RangeHeading />
                {isSampleCalendar && (
                    <BodyText size="fine" weight="semibold" tone="rulerText">
                        Sample calendar
                    </BodyText>
                )}
            </View>
            <PillButton label="Today" onPress={() => showTime(Date.now())} style={styles.today} />
            <RoundButton accent icon="add" label="Add event" diameter={44} onPress={onAdd} />
        </Animated.View>
    );
}
