import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeBreakOpen } from '@/runtime/breakOpen/openEvent';
import { moveFocusTo } from '@/services/accessibility';
import { onBackPress } from '@/services/backPress';
import { useBreakOpen } from '@/state/breakOpen';
import { useEditorPresence } from '@/state/editorPresence';
import { stageFor } from '@/timeline/breakOpen/stage';
import { sizes } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';
import { CardContext, type CardServices } from '../cardContext';
import { rehearseWording } from '../EventDetails/blankCard';
import { cardScroll, tapOutsideGesture } from '../motion/cardGestures';
import { useCardMotion } from '../motion/useCardMotion';
import CardFrame from './CardFrame/CardFrame';
import { runCommand } from './commands';
import { styles } from './EventCard.styles';
import { pageOf } from './subject';
import { useLingering } from './useLingering';

interface EventCardProps {
    onEdit: (event: EventRecord) => void;
    onCopy: (event: EventRecord) => void;
    onDelete: (event: EventRecord) => void;
}

/** Mounted once over the scene. It shows whatever is selected, and moves with the break-open's progress. */
export default function EventCard({ onEdit, onCopy, onDelete }: EventCardProps) {
    const { subject, phase } = useBreakOpen();
    const shown = useLingering(subject);
    const editorOpen = useEditorPresence(({ open }) => open);
    const active = phase === 'opening' || phase === 'open';

    const insets = useSafeAreaInsets();
    const screen = useSafeAreaFrame();
    const margin = screen.width < 360 ? 10 : sizes.gutter;
    const width = Math.min(screen.width - 2 * margin, sizes.maxContentWidth);
    // A strip of scene always stays above the card, to tap on.
    const top = insets.top + 2 * sizes.gutter;
    const bottom = screen.height - Math.max(insets.bottom, margin);
    const coreY = stageFor({ ...screen, top: insets.top }).y;
    const motion = useCardMotion({ width, bottom, screenHeight: screen.height, coreY });

    const titleRef = useRef<View>(null);
    const scroll = useMemo(() => cardScroll(), []);
    const services = useMemo<CardServices>(
        () => ({
            motion,
            scroll,
            width,
            titleRef,
            run(command) {
                // A mouse that lets go of a dragged card is still over the button where it began.
                if (!motion.dragged.get())
                    runCommand(command, { edit: onEdit, copy: onCopy, delete: onDelete });
            },
        }),
        [motion, scroll, width, onEdit, onCopy, onDelete],
    );

    const page = pageOf(subject);
    const outside = useMemo(() => tapOutsideGesture(), []);
    useEffect(rehearseWording, []);
    useEffect(() => {
        if (phase === 'opening') outside.noteOpening();
    }, [phase, outside]);
    useEffect(() => (active && !editorOpen ? onBackPress(closeBreakOpen) : undefined), [active, editorOpen]);
    useEffect(() => {
        if (phase === 'open' && !editorOpen) moveFocusTo(titleRef.current);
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
            <GestureDetector gesture={outside.gesture}>
                <View collapsable={false} style={StyleSheet.absoluteFill} />
            </GestureDetector>
            <CardContext value={services}>
                <CardFrame subject={shown} maxHeight={bottom - top} />
            </CardContext>
        </View>
    );
}
