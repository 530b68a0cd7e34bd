import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Reads a store for a render that React may slice between frames. A store's own hook renders at once, in the task
 * of the frame or the touch that changed it. `select` must keep its identity.
 */
export function useBetweenFrames<State, Slice>(
    store: StoreApi<State>,
    select: (state: State) => Slice,
): Slice {
    const [slice, setSlice] = useState(() => select(store.getState()));
    useEffect(() => {
        const take = (state: State) => startTransition(() => setSlice(select(state)));
        take(store.getState());
        return store.subscribe((state, before) => select(state) !== select(before) && take(state));
    }, [store, select]);
    return slice;
}
