import { useMemo, useState } from 'react';
import { useShieldOnChange } from '@/state/doubleTap';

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
    useShieldOnChange(folds);
    const toggle = useMemo(() => {
        const list = (name: Folds['list']) => () =>
            setFolds((now) => ({ ...now, page, list: now.list === name ? null : name }));
        return {
            clashes: list('clashes'),
            guests: list('guests'),
            notes: () => setFolds((now) => ({ ...now, page, notes: !now.notes })),
        };
    }, [page]);
    return { ...folds, toggle };
}
