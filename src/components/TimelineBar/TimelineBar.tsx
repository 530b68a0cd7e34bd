import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import BodyText from '@/components/BodyText/BodyText';
import PillButton from '@/components/PillButton/PillButton';
import RoundButton from '@/components/RoundButton/RoundButton';
import { useOnScreen } from '@/runtime/onScreen';
import { chromeOpacity } from '@/runtime/reveal';
import { showTime, stepDays } from '@/runtime/view';
import { isSampleCalendar } from '@/services/calendar/calendarStore';
import { textWidth } from '@/timeline/labels/label';
import { typeSizes } from '@/Tokens';
import { useStyles } from './TimelineBar.styles';

interface TimelineBarProps {
    onAdd: () => void;
}

const BUTTONS_WIDTH = 164;
/** A screen reader takes the swipe for itself, so the heading offers the same steps. */
const DAY_ACTIONS = [
    { name: 'increment', label: 'Next day' },
    { name: 'decrement', label: 'Previous day' },
];

const stepByAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    stepDays(nativeEvent.actionName === 'increment' ? 1 : -1);

export default function TimelineBar({ onAdd }: TimelineBarProps) {
    const styles = useStyles();
    const heading = useOnScreen((state) => state.heading);
    const fits = textWidth(heading, typeSizes.heading) * 0.92 <= useSafeAreaFrame().width - BUTTONS_WIDTH;
    const fading = useAnimatedStyle(() => ({ opacity: chromeOpacity.get() }));

    return (
        <Animated.View style={[styles.bar, { top: useSafeAreaInsets().top }, fading]}>
            <View style={styles.titles}>
                <BodyText
                    role="heading"
                    testID="visible-range"
                    size={fits ? 'heading' : 'body'}
                    weight="bold"
                    tone="sceneText"
                    maxFontSizeMultiplier={1.3}
                    accessibilityActions={DAY_ACTIONS}
                    onAccessibilityAction={stepByAction}
                >
                    {heading}
                </BodyText>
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
