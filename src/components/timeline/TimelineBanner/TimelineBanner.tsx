import { useEffect, useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import PillButton from '@/components/ui/PillButton/PillButton';
import { chromeOpacity } from '@/runtime/breakOpen/backdrop';
import { setLabelRoom } from '@/runtime/labels/labelPacing';
import { refetchAgenda, useAgenda } from '@/state/agenda';
import { useOnScreen } from '@/state/onScreen';
import { usePreferences } from '@/state/preferences';
import { sizes } from '@/Tokens';
import { useStyles } from './TimelineBanner.styles';

interface BannerProps {
    message: string;
    children?: ReactNode;
}

function Banner({ message, children }: BannerProps) {
    const styles = useStyles();
    const place = {
        top: useSafeAreaInsets().top + sizes.topBar + 8,
        maxWidth: useSafeAreaFrame().width - 2 * sizes.gutter,
    };
    const fading = useAnimatedStyle(() => ({ opacity: chromeOpacity.get() }));
    useEffect(() => () => setLabelRoom({ bannerBottom: 0 }), []);
    return (
        <Animated.View
            style={[styles.banner, place, fading]}
            onLayout={({ nativeEvent: { layout } }) =>
                setLabelRoom({ bannerBottom: layout.y + layout.height })
            }
        >
            <BodyText
                role="status"
                weight="semibold"
                tone="sceneText"
                numberOfLines={4}
                style={styles.message}
            >
                {message}
            </BodyText>
            {children}
        </Animated.View>
    );
}

/** Most answers come sooner than this, and then nothing flashes by. */
const LOADING_PATIENCE_MS = 250;

function LoadingBanner() {
    const [late, setLate] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setLate(true), LOADING_PATIENCE_MS);
        return () => clearTimeout(timer);
    }, []);
    return late && <Banner message="Loading events…" />;
}

/** Says why the corridor is empty or incomplete. */
export default function TimelineBanner() {
    const failure = useAgenda((state) => state.failure);
    const notice = useAgenda((state) => state.notice);
    const behind = useAgenda((state) => state.behind);
    const calendars = useAgenda((state) => state.calendars);
    const hiddenIds = usePreferences((state) => state.hiddenCalendarIds);
    const content = useOnScreen((state) => state.content);

    if (failure) {
        return (
            <Banner message={failure}>
                <PillButton accent label="Retry" onPress={refetchAgenda} />
            </Banner>
        );
    }
    if (content === 'loading' || behind) return <LoadingBanner />;
    if (notice) return <Banner message={notice} />;
    if (content !== 'empty') return null;
    const allHidden = calendars.length > 0 && calendars.every(({ id }) => hiddenIds.includes(id));
    return (
        <Banner
            message={
                allHidden
                    ? 'All calendars are hidden — show one in Settings'
                    : 'No events here — long-press to add'
            }
        />
    );
}
