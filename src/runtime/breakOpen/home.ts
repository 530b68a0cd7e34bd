import { keyOf } from '@/events/time/occurrence';
import { useAgenda } from '@/state/agenda';
import { useRegion } from '@/state/region';
import type { Capsule } from '@/timeline/layout/capsule';
import { capsuleHolding, capsuleOf } from '@/timeline/layout/layout';
import { entryOf } from '@/timeline/layout/schedule';
import type { EventRecord } from '@/types/Calendar';
import { world } from '../view/world';

/** The capsule that an event is in. One that is far from the view gets a stand-in, out where the corridor fades. */
export function homeOf(event: EventRecord): Capsule {
    const calendar = useAgenda.getState().calendars.find(({ id }) => id === event.calendarId);
    return (
        capsuleHolding(world.layout, keyOf(event)) ??
        capsuleOf(entryOf(event, calendar?.color, useRegion.getState().zone))
    );
}
