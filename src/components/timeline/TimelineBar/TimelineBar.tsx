import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PillButton from '@/components/ui/PillButton/PillButton';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { chromeOpacity } from '@/runtime/breakOpen/backdrop';
import { showNow } from '@/runtime/view/steering';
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
            <RangeHeading />
            <PillButton label="Today" onPress={() => showNow()} style={styles.today} />
            <RoundButton accent icon="add" label="Add event" diameter={44} onPress={onAdd} />
        </Animated.View>
    );
}
