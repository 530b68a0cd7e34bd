import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import { textWidth, TYPICAL_SHARE } from '@/events/words/textWidth';
import { showDay } from '@/runtime/view/steering';
import { isSampleCalendar } from '@/services/calendar/calendarStore';
import { usePalette } from '@/state/appearance';
import { useBetweenFrames } from '@/state/betweenFrames';
import { useOnScreen, type OnScreen } from '@/state/onScreen';
import { typeSizes } from '@/Tokens';
import DayPicker from './DayPicker/DayPicker';
import { useStyles } from './TimelineBar.styles';

/** The top bar's margins and buttons, and the chevron. */
const TAKEN_WIDTH = 184;

const headingIn = ({ heading }: OnScreen) => heading;
const dateIn = ({ date }: OnScreen) => date;

/** By itself, as it changes during a pan and the rest of the bar does not. */
export default function RangeHeading() {
    const styles = useStyles();
    const heading = useBetweenFrames(useOnScreen, headingIn);
    const date = useBetweenFrames(useOnScreen, dateIn);
    const fits =
        textWidth(heading, typeSizes.heading) * TYPICAL_SHARE <= useSafeAreaFrame().width - TAKEN_WIDTH;
    return (
        <DayPicker date={date} onPick={showDay}>
            <View style={styles.heading}>
                <BodyText
                    role="heading"
                    testID="visible-range"
                    size={fits ? 'heading' : 'body'}
                    weight="bold"
                    tone="sceneText"
                    maxFontSizeMultiplier={1.3}
                    style={styles.words}
                >
                    {heading}
                </BodyText>
                <Ionicons aria-hidden name="chevron-down" size={15} color={usePalette().rulerText} />
            </View>
            {isSampleCalendar && (
                <BodyText size="fine" weight="semibold" tone="rulerText">
                    Sample calendar
                </BodyText>
            )}
        </DayPicker>
    );
}
