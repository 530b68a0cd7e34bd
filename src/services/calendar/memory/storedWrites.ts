import { beginSeries } from '@/events/repeat/begin';
import { ruleBefore, type Series } from '@/events/repeat/series';
import { movedTo, type Span } from '@/events/repeat/span';
import { split } from '@/events/repeat/split';
import type { Zone } from '@/events/time/zone';
import type { Edit } from '../writeRules';
import type { Content, StoredEvent } from './storedEvent';

/** The stored events that take the place of one, and the dates that the edited event ends up with. */
export interface Rewrite {
    events: StoredEvent[];
    saved: Span;
}

const contentAt = (stored: StoredEvent, original: number): Content =>
    stored.exceptions[original] ?? { details: stored.details, span: movedTo(stored.span, original) };

const edited = ({ details }: Content, edit: Edit): Content => ({
    details: { ...details, ...edit.details },
    span: edit.to,
});

export const withException = (
    stored: StoredEvent,
    original: number,
    content: Content | null,
): StoredEvent => ({
    ...stored,
    exceptions: { ...stored.exceptions, [original]: content },
});

export function editSingle(stored: StoredEvent, edit: Edit, zone: Zone): Rewrite {
    const series = edit.rule && beginSeries(edit.to, edit.rule, zone);
    const span = series?.first ?? edit.to;
    const changed = {
        ...stored,
        ...edited(stored, edit),
        span,
        rule: series?.rule ?? null,
        zoneName: zone.name,
    };
    return { events: [changed], saved: span };
}

export function editOccurrence(stored: StoredEvent, original: number, edit: Edit): Rewrite {
    return {
        events: [withException(stored, original, edited(contentAt(stored, original), edit))],
        saved: edit.to,
    };
}

/** What is left of a series before the cut: one stored event or none. */
export function seriesBefore(stored: StoredEvent, series: Series, cut: number): StoredEvent[] {
    const rule = ruleBefore(series, cut);
    const earlier = Object.entries(stored.exceptions).filter(([original]) => Number(original) < cut);
    return rule ? [{ ...stored, rule, exceptions: Object.fromEntries(earlier) }] : [];
}

export function editFollowing(
    stored: StoredEvent,
    series: Series,
    cut: number,
    edit: Edit,
    userZone: Zone,
    newId: () => string,
): Rewrite {
    const events = seriesBefore(stored, series, cut);
    const id = events.length ? newId() : stored.id;
    const single = (content: Content, id: string) => ({
        ...stored,
        ...content,
        id,
        rule: null,
        exceptions: {},
    });
    if (edit.rule === null) {
        return { events: [...events, single(edited(contentAt(stored, cut), edit), id)], saved: edit.to };
    }

    const originals = Object.keys(stored.exceptions).map(Number);
    const { tail, apart, carried } = split(series, { ...edit, rule: edit.rule, cut, userZone }, originals);
    const exceptions: StoredEvent['exceptions'] = {};
    let saved = apart ?? tail.first;
    if (apart && !originals.includes(cut))
        events.push(single({ ...edited(stored, edit), span: apart }, newId()));
    for (const original of originals.filter((original) => original >= cut)) {
        let content = stored.exceptions[original];
        if (content && original === cut) {
            saved = edit.to;
            content = edited(content, edit);
        }
        const start = carried.get(original);
        if (start !== undefined) exceptions[start] = content;
        else if (content) events.push(single(content, newId()));
    }
    events.push({ ...stored, ...edited(stored, edit), id, span: tail.first, rule: tail.rule, exceptions });
    return { events, saved };
}
