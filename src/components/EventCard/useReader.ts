import { useMemo } from 'react';
import type { Reader } from '@/events/wording';
import { useMinute } from '@/state/minute';
import { useRegion } from '@/state/region';

export function useReader(live: boolean): Reader {
    const now = useMinute(live);
    const { zone, formats } = useRegion();
    return useMemo(() => ({ now, zone, formats }), [now, zone, formats]);
}
