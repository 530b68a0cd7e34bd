import { beginSeries } from '@/events/repeat/begin';
import { ruleBefore, type Series } from '@/events/repeat/series';
import { movedTo, type Span } from '@/events/repeat/span';
import { split } from '@/events/repeat/split';
import type { Zone } from '@/events/zone';
import type { Edit } from '../writeRules';
import type { Content, Entry } from './entry';

/** The entries that take the place of one, and the dates that the edited event ends up with. */
export interface Rewrite {
    entries: Entry[];
    saved: Span;
}

const contentAt = (entry: Entry, slot: number): Content =>
    entry.exceptions[slot] ?? { details: entry.details, span: movedTo(entry.span, slot) };

const edited = ({ details }: Content, edit: Edit): Content => ({
    details: { ...details, ...edit.details },
    span: edit.to,
});

export const withException = (entry: Entry, slot: number, content: Content | null): Entry => ({
    ...entry,
    exceptions: { ...entry.exceptions, [slot]: content },
});

export function editSingle(entry: Entry, edit: Edit, zone: Zone): Rewrite {
    const series = edit.rule && beginSeries(edit.to, edit.rule, zone);
    const span = series?.first ?? edit.to;
    const changed = {
        ...entry,
        ...edited(entry, edit),
        span,
        rule: series?.rule ?? null,
        zoneName: zone.name,
    };
    return { entries: [changed], saved: span };
}

export function editOccurrence(entry: Entry, slot: number, edit: Edit): Rewrite {
    return { entries: [withException(entry, slot, edited(contentAt(entry, slot), edit))], saved: edit.to };
}

/** What is left of a series before the cut: one entry or none. */
export function headOf(entry: Entry, series: Series, cut: number): Entry[] {
    const rule = ruleBefore(series, cut);
    const earlier = Object.entries(entry.exceptions).filter(([slot]) => Number(slot) < cut);
    return rule ? [{ ...entry, rule, exceptions: Object.fromEntries(earlier) }] : [];
}

export function editFollowing(
    entry: Entry,
    series: Series,
    cut: number,
    edit: Edit,
    userZone: Zone,
    newId: () => string,
): Rewrite {
    const entries = headOf(entry, series, cut);
    const id = entries.length ? newId() : entry.id;
    const single = (content: Content, id: string) => ({
        ...entry,
        ...content,
        id,
        rule: null,
        exceptions: {},
    });
    if (edit.rule === null) {
        return { entries: [...entries, single(edited(contentAt(entry, cut), edit), id)], saved: edit.to };
    }

    const slots = Object.keys(entry.exceptions).map(Number);
    const { tail, apart, carried } = split(series, { ...edit, rule: edit.rule, cut, userZone }, slots);
    const exceptions: Entry['exceptions'] = {};
    let saved = apart ?? tail.first;
    if (apart && !slots.includes(cut)) entries.push(single({ ...edited(entry, edit), span: apart }, newId()));
    for (const slot of slots.filter((slot) => slot >= cut)) {
        let content = entry.exceptions[slot];
        if (content && slot === cut) {
            saved = edit.to;
            content = edited(content, edit);
        }
        const start = carried.get(slot);
        if (start !== undefined) exceptions[start] = content;
        else if (content) entries.push(single(content, newId()));
    }
    entries.push({ ...entry, ...edited(entry, edit), id, span: tail.first, rule: tail.rule, exceptions });
    return { entries, saved };
}
