import { beginSeries } from '@/events/repeat/begin';
import { ruleBefore, type Series } from '@/events/repeat/series';
import { clockNamed, movedTo, type Span } from '@/events/repeat/span';
import { split, type Exception } from '@/events/repeat/split';
import type { Zone } from '@/events/time/zone';
import type { Alarm } from '@/types/Calendar';
import { sharedChanges, type Edit } from '../writeRules';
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

/** An event keeps its zone. One that had none, being all-day, takes the user's. */
const clockAfter = (stored: StoredEvent, zone: Zone) =>
    stored.span.allDay ? zone : clockNamed(stored.zoneName);

export const exceptionsOf = ({ exceptions }: StoredEvent): Exception[] =>
    Object.entries(exceptions).map(([original, content]) => ({
        original: Number(original),
        span: content?.span ?? null,
    }));

export function withReminders(stored: StoredEvent, alarms: Alarm[]): StoredEvent {
    const remind = (content: Content) => ({ ...content, details: { ...content.details, alarms } });
    const exceptions = Object.entries(stored.exceptions).map(([original, own]) => [
        original,
        own && remind(own),
    ]);
    return { ...stored, ...remind(stored), exceptions: Object.fromEntries(exceptions) };
}

export const withException = (
    stored: StoredEvent,
    original: number,
    content: Content | null,
): StoredEvent => ({
    ...stored,
    exceptions: { ...stored.exceptions, [original]: content },
});

export function editSingle(stored: StoredEvent, edit: Edit, zone: Zone): Rewrite {
    const clock = stored.details.timeZone ? clockAfter(stored, zone) : zone;
    const series = edit.rule && beginSeries(edit.to, edit.rule, zone, clock);
    const span = series?.first ?? edit.to;
    const changed = {
        ...stored,
        ...edited(stored, edit),
        span,
        rule: series?.rule ?? null,
        zoneName: clock.name,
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

    const { tail, apart, saved, ...later } = split(
        { ...series, zone: clockAfter(stored, userZone) },
        { ...edit, rule: edit.rule, cut, userZone },
        exceptionsOf(stored),
    );
    const exceptions: StoredEvent['exceptions'] = {};
    if (apart) events.push(single({ ...edited(stored, edit), span: apart }, newId()));
    for (const { original, span, start } of later.exceptions) {
        const { details } = contentAt(stored, original);
        const changes =
            original === cut ? edit.details : sharedChanges(edit.details, stored.details, details);
        const content = span && { details: { ...details, ...changes }, span };
        if (start !== undefined) exceptions[start] = content;
        else if (content) events.push(single(content, newId()));
    }
    const timing = { span: tail.first, rule: tail.rule, zoneName: tail.zone.name };
    events.push({ ...stored, ...edited(stored, edit), ...timing, id, exceptions });
    return { events, saved };
}
