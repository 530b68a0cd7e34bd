import { useMemo } from 'react';
import type { Viewpoint } from '@/events/words/phrases';
import { useMinute } from '@/state/minute';
import { useRegion } from '@/state/region';

export function useViewpoint(live: boolean): Viewpoint {
    const now = useMinute(live);
    const { zone, formats } = useRegion();
    return useMemo(() => ({ now, zone, formats }), [now, zone, formats]);
}
