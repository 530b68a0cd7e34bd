import { useMemo, useState } from 'react';
import { shieldLastTap } from '@/state/doubleTap';

interface Folds {
    /** The scroller holds one long list, so opening one closes the other. */
    list: 'clashes' | 'guests' | null;
    notes: boolean;
}

const CLOSED: Folds = { list: null, notes: false };

/** What is unfolded on a page. The next page starts folded. */
export function useFolds(page: string) {
    const [folds, setFolds] = useState({ ...CLOSED, page });
    const isOpen = folds.list !== null || folds.notes;
    if (isOpen && folds.page !== page) setFolds({ ...CLOSED, page });
    const toggle = useMemo(() => {
        const toggling = (change: (now: Folds) => Partial<Folds>) => () => {
            shieldLastTap();
            setFolds((now) => ({ ...now, ...change(now), page }));
        };
        const list = (name: Folds['list']) => toggling(({ list }) => ({ list: list === name ? null : name }));
        return {
            clashes: list('clashes'),
            guests: list('guests'),
            notes: toggling(({ notes }) => ({ notes: !notes })),
        };
    }, [page]);
    return { ...folds, toggle };
}
