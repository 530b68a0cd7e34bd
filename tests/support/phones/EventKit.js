import { DAY } from '@/Limits';
import { expand, stamp, zoneNamed } from './expand';
import { coded, copyOf } from './FakePhone';
import { device } from './nativeModules';

const CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const floorDay = (wall) => Math.floor(wall / DAY) * DAY;
const here = () => zoneNamed(device.zoneName);

/** An all-day item floats: it is stored as clock readings and read in the zone of the device. */
const toStored = (time, { allDay }) => (allDay ? here().toWall(time) : time);
const fromStored = (time, { allDay }) => (allDay ? here().fromWall(time) : time);

function startsOf(item, to) {
    if (!item.rule) return [item.start];
    const { frequency, interval, weekdays, monthDays, until, count, weekStart } = item.rule;
    const text = [
        `FREQ=${frequency.toUpperCase()};INTERVAL=${interval ?? 1}`,
        weekdays && `BYDAY=${weekdays.map(({ day, week }) => `${week || ''}${CODES[day - 1]}`)}`,
        weekStart && `WKST=${CODES[weekStart - 1]}`,
        monthDays && `BYMONTHDAY=${monthDays}`,
        until && `UNTIL=${stamp(toStored(until, item))}`,
        count && `COUNT=${count}`,
    ];
    return expand(
        item.start,
        item.allDay ? 'UTC' : (item.zone ?? device.zoneName),
        text.filter(Boolean).join(';'),
        to,
    );
}

/** An EKEvent: one occurrence, with changes that are not saved yet. */
class Occurrence {
    constructor(store, item, original) {
        Object.assign(this, { store, generation: store.generation });
        this.load(item, original);
    }

    load(item, original) {
        const { exceptions, ...series } = item;
        const own = exceptions[original] ?? {
            ...series,
            start: original,
            end: original + item.end - item.start,
        };
        Object.assign(this, {
            seriesId: item.id,
            original,
            isDetached: Boolean(exceptions[original]),
            ruleSet: false,
        });
        this.occurrenceDate = fromStored(original, item);
        this.fields = { ...copyOf(own), start: fromStored(own.start, own), end: fromStored(own.end, own) };
    }

    /** While an event is all-day, its dates are rounded to whole days and it has no zone. */
    set(changes) {
        const fields = Object.assign(this.fields, changes);
        if ('rule' in changes) this.ruleSet = true;
        if (!fields.allDay || fields.start === undefined || fields.end === undefined) return;
        fields.zone = null;
        fields.start = here().fromWall(floorDay(here().toWall(fields.start)));
        fields.end = here().fromWall(floorDay(here().toWall(fields.end)) + DAY - 1000);
    }
}

/** EventKit as its documentation and field reports describe it. Where they are silent, it takes the worse case. */
export class EventKit {
    data = { calendars: [], items: [], lastId: 0 };
    generation = 0;
    /** Reports differ on whether an occurrence gets its own id when it is detached. */
    detachedKeepsId = true;

    /** As it does on some invitations, without an error. */
    ignoresDates = false;

    newId = () => `item-${++this.data.lastId}`;
    item = (id) => this.data.items.find((item) => item.id === id);

    put(fields) {
        const item = { id: this.newId(), alarms: null, rule: null, allDay: false, exceptions: {}, ...fields };
        this.data.items.push(item);
        return item;
    }

    blank(calendarId) {
        const occurrence = new Occurrence(this, { calendarId, exceptions: {}, allDay: false }, 0);
        occurrence.fields = { calendarId, allDay: false, zone: null, rule: null, alarms: null };
        return occurrence;
    }

    events(calendarId, start, end) {
        return this.data.items
            .filter((item) => item.calendarId === calendarId)
            .flatMap((item) =>
                [...new Set([...startsOf(item, end + DAY), ...Object.keys(item.exceptions).map(Number)])]
                    .filter((original) => item.exceptions[original] !== null)
                    .filter(
                        (original) =>
                            item.exceptions[original] || original + item.end - item.start > start - DAY,
                    )
                    .map((original) => new Occurrence(this, item, original)),
            )
            .filter(({ fields }) => fields.start < end && fields.end > start);
    }

    first(id) {
        if (this.item(id))
            return new Occurrence(this, { ...this.item(id), exceptions: {} }, this.item(id).start);
        for (const item of this.data.items) {
            const original = Object.keys(item.exceptions).find((key) => item.exceptions[key]?.id === id);
            if (original) return new Occurrence(this, item, +original);
        }
        return null;
    }

    writable(event) {
        if (event.generation !== this.generation) throw coded('EKErrorObjectBelongsToDifferentStore');
        if (!this.data.calendars.find(({ id }) => id === event.fields.calendarId).writable) {
            throw coded('EKErrorCalendarReadOnly');
        }
        return this.item(event.seriesId);
    }

    endBefore(item, original) {
        item.rule = { ...item.rule, count: null, until: fromStored(original, item) - 1000 };
        for (const key of Object.keys(item.exceptions)) if (key >= original) delete item.exceptions[key];
        if (original <= item.start) this.data.items = this.data.items.filter((other) => other !== item);
    }

    save(event, future) {
        const item = this.writable(event);
        const { original, fields } = event;
        const stored = {
            ...fields,
            start: toStored(fields.start, fields),
            end: toStored(fields.end, fields),
        };
        if (!(stored.start <= stored.end)) throw coded('EKErrorDatesInverted');
        const finish = (saved) => event.load(saved, saved.start);

        if (!item) return finish(this.put(stored));
        if (this.ignoresDates) return void Object.assign(item, stored, { start: item.start, end: item.end });
        if (!item.rule) return finish(Object.assign(item, stored));
        if (event.ruleSet && !fields.rule) return finish(Object.assign(item, { rule: null, exceptions: {} }));
        if (!future) {
            if (event.ruleSet) throw coded('EKErrorInvalidSpan');
            const id = event.isDetached || this.detachedKeepsId ? fields.id : this.newId();
            item.exceptions[original] = { ...stored, id, rule: null };
            return event.load(item, original);
        }
        if (event.isDetached) throw coded('EKErrorInvalidSpan');

        const used = startsOf(item, original - 1).length;
        const rule =
            !event.ruleSet && item.rule.count ? { ...item.rule, count: item.rule.count - used } : fields.rule;
        const id = used ? this.newId() : item.id;
        const kept = Object.entries(item.exceptions)
            .filter(([key]) => key > original && stored.start === original && !event.ruleSet)
            .map(([key, own]) => [key, own && { ...own, id: this.detachedKeepsId ? id : own.id }]);
        this.endBefore(item, original);
        return finish(this.put({ ...stored, id, rule, exceptions: Object.fromEntries(kept) }));
    }

    remove(event, future) {
        const item = this.writable(event);
        if (item.rule && !future) item.exceptions[event.original] = null;
        else this.endBefore(item, event.original);
    }
}
