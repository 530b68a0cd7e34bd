import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { breakOpens } from '@/runtime/breakOpen/inFlight';
import { moveFocusTo } from '@/services/accessibility';
import { useBreakOpen } from '@/state/breakOpen';

/** The mounted buttons, by their capsule's key. */
export const capsuleViews = new Map<string, HostInstance>();

/** When a card has closed, focus goes back to the capsule that it came from. */
export function useFocusReturn(): void {
    const lastKey = useRef('');
    useEffect(
        () =>
            useBreakOpen.subscribe(({ phase }) => {
                lastKey.current = breakOpens.at(-1)?.capsule.key ?? lastKey.current;
                if (phase === 'closed') moveFocusTo(capsuleViews.get(lastKey.current));
            }),
        [],
    );
}
