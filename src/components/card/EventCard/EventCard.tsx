import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { titleOf } from '@/events/time/occurrence';
import { isPageSettled, reportCardLayout } from '@/runtime/breakOpen/cardPlace';
import { closeBreakOpen, stayOnEvent, step } from '@/runtime/breakOpen/openEvent';
import { announce, moveFocusTo } from '@/services/accessibility';
import { onArrowKey } from '@/services/arrowKeys';
import { onBackPress } from '@/services/backPress';
import { eventOf, isCardUp, pageOf, useBreakOpen } from '@/state/breakOpen';
import { shieldLastTap } from '@/state/doubleTap';
import { useEditorPresence } from '@/state/editorPresence';
import { useQuestion } from '@/state/question';
import { sizes } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';
import { CardContext, type CardServices } from '../cardContext';
import { rehearseWording } from '../EventDetails/blankCard';
import CardFrame from './CardFrame/CardFrame';
import { cardGestures } from './cardGestures';
import { runCommand, type CardCommand } from './commands';
import { styles } from './EventCard.styles';
import { useCardContent } from './useCardContent';

interface EventCardProps {
    onEdit: (event: EventRecord) => void;
    onCopy: (event: EventRecord) => void;
    onDelete: (event: EventRecord) => void;
}

/** At the usual text size. Taller, it would take the halo's room. */
const MAX_HEIGHT = 500;

const REPLACES_CONTROLS: CardCommand['kind'][] = ['close', 'pick', 'step'];
/** The other app takes a moment to cover this one, and a second tap in that moment would open it again. */
const LEAVES_APP: CardCommand['kind'][] = ['link', 'maps', 'directions', 'handOff'];

/** Mounted once over the scene. It shows the open event, and moves with the break-open. */
export default function EventCard({ onEdit, onCopy, onDelete }: EventCardProps) {
    const phase = useBreakOpen((state) => state.phase);
    const content = useCardContent();
    const editorOpen = useEditorPresence(({ open }) => open);
    const asking = useQuestion(({ question }) => question !== null);
    const active = useBreakOpen(isCardUp);

    const insets = useSafeAreaInsets();
    const screen = useSafeAreaFrame();
    const { fontScale } = useWindowDimensions();
    const margin = screen.width < 360 ? 10 : sizes.gutter;
    const width = Math.min(screen.width - 2 * margin, sizes.maxContentWidth);
    // A strip of scene always stays above the card, to tap on.
    const top = insets.top + 2 * sizes.gutter;
    const bottom = screen.height - Math.max(insets.bottom, margin);
    const maxHeight = Math.min(
        bottom - top,
        Math.max(MAX_HEIGHT * Math.max(1, fontScale), screen.height / 2),
    );

    const titleRef = useRef<View>(null);
    /** Focus stays on the button that steps, so that it can be pressed again. */
    const keepsFocus = useRef(false);
    const gestures = useMemo(() => cardGestures(), []);
    const services = useMemo<CardServices>(
        () => ({
            scroll: gestures.scroll,
            width,
            titleRef,
            run(command) {
                keepsFocus.current = false;
                if (REPLACES_CONTROLS.includes(command.kind)) shieldLastTap();
                // Until a step has its page, it is not clear which event a button is meant for.
                if (gestures.wasJustDragged() || (command.kind !== 'close' && !isPageSettled())) return;
                if (LEAVES_APP.includes(command.kind)) shieldLastTap();
                stayOnEvent();
                runCommand(command, { edit: onEdit, copy: onCopy, delete: onDelete });
            },
            step(direction) {
                keepsFocus.current = true;
                if (!gestures.wasJustDragged()) step(direction);
            },
        }),
        [gestures, width, onEdit, onCopy, onDelete],
    );

    const page = pageOf(content.subject);
    useEffect(rehearseWording, []);
    useEffect(() => reportCardLayout({ bottom }), [bottom]);
    useEffect(() => (active && !editorOpen ? onBackPress(closeBreakOpen) : undefined), [active, editorOpen]);
    useEffect(
        () => (active && !editorOpen && !asking ? onArrowKey(step) : undefined),
        [active, editorOpen, asking],
    );
    useEffect(() => {
        if (phase === 'closed') keepsFocus.current = false;
        if (phase !== 'open' || editorOpen) return;
        const event = eventOf(useBreakOpen.getState().subject);
        if (keepsFocus.current && event) announce(titleOf(event));
        else moveFocusTo(titleRef.current);
    }, [phase, page, editorOpen]);

    return (
        <View
            aria-hidden={!active}
            {...{ inert: !active }}
            accessibilityViewIsModal={active}
            onAccessibilityEscape={closeBreakOpen}
            collapsable={false}
            style={[
                styles.overlay,
                { paddingBottom: screen.height - bottom },
                !active && styles.untouchable,
                phase === 'closed' && styles.closed,
            ]}
        >
            <GestureDetector gesture={gestures.beside}>
                <View collapsable={false} style={StyleSheet.absoluteFill} />
            </GestureDetector>
            <CardContext value={services}>
                <CardFrame content={content} gesture={gestures.onCard} maxHeight={maxHeight} />
            </CardContext>
        </View>
    );
}
