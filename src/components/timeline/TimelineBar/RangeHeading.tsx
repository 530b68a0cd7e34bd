import type { AccessibilityActionEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import { textWidth } from '@/events/words/textWidth';
import { stepDays } from '@/runtime/view/steering';
import { useOnScreen } from '@/state/onScreen';
import { typeSizes } from '@/Tokens';

/** The top bar's margins and buttons. */
const TAKEN_WIDTH = 164;
/** textWidth errs on the wide side. */
const TYPICAL_SHARE = 0.92;
/** A screen reader takes the swipe for itself, so the heading offers the same steps. */
const DAY_ACTIONS = [
    { name: 'nextDay', label: 'Next day' },
    { name: 'previousDay', label: 'Previous day' },
];

const stepByAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    stepDays(nativeEvent.actionName === 'nextDay' ? 1 : -1);

/** By itself, as it changes during a pan and the rest of the bar does not. */
export default function RangeHeading() {
    const heading = useOnScreen((state) => state.heading);
    const fits =
        textWidth(heading, typeSizes.heading) * TYPICAL_SHARE <= useSafeAreaFrame().width - TAKEN_WIDTH;
    return (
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
    );
}
