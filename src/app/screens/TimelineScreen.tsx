import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import EventCard from '@/components/card/EventCard/EventCard';
import BehindCard from '@/components/timeline/BehindCard/BehindCard';
import SceneHost from '@/components/timeline/SceneHost/SceneHost';
import TimelineBanner from '@/components/timeline/TimelineBanner/TimelineBanner';
import TimelineBar from '@/components/timeline/TimelineBar/TimelineBar';
import TimelineSurface from '@/components/timeline/TimelineSurface/TimelineSurface';
import { useTimelineRunning } from '@/runtime/loop/useTimelineRunning';
import { suggestedStart } from '@/runtime/view/steering';
import { usePalette } from '@/state/appearance';
import { useRegion } from '@/state/region';
import { snapped } from '@/timeline/camera/framing';
import { useEventActions } from '../flows/useEventActions';

const SNAP_MINUTES = 15;

/** By itself, so that opening the editor or Settings renders nothing of the timeline again. */
function RunWhileFocused() {
    useTimelineRunning(useIsFocused());
    return null;
}

export default function TimelineScreen() {
    const { create, edit, copy, remove, showMenu } = useEventActions();
    const zone = useRegion((state) => state.zone);
    const createNear = useCallback(
        (time: number) => create(snapped(time, SNAP_MINUTES, zone)),
        [create, zone],
    );

    return (
        <View collapsable={false} style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().sky }]}>
            <BehindCard>
                <SceneHost>
                    {(canvas) => (
                        <TimelineSurface canvas={canvas} onHoldTime={createNear} onHoldEvent={showMenu} />
                    )}
                </SceneHost>
                <TimelineBar onAdd={() => create(suggestedStart())} />
                <TimelineBanner />
            </BehindCard>
            <EventCard onEdit={edit} onCopy={copy} onDelete={remove} />
            <RunWhileFocused />
        </View>
    );
}
