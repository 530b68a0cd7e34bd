import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { openings } from '@/runtime/reveal';
import { moveFocusTo } from '@/services/focus';
import { useSelection } from '@/state/selection';

/** The mounted buttons, by their capsule's key. */
export const capsuleViews = new Map<string, HostInstance>();

/** When a card has closed, focus goes back to the capsule that it came from. */
export function useFocusReturn(): void {
    const lastKey = useRef('');
    useEffect(
        () =>
            useSelection.subscribe(({ phase }) => {
                lastKey.current = openings.at(-1)?.capsule.key ?? lastKey.current;
                if (phase === 'closed') moveFocusTo(capsuleViews.get(lastKey.current));
            }),
        [],
    );
}
