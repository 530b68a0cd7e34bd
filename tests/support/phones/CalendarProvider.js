import { DAY } from '@/Limits';
import { expand, timeOfStamp } from './expand';
import { copyOf } from './FakePhone';

const names = (text) => text.trim().split(/\s+/);
const COLUMNS = {
    calendars: names(`_id calendar_displayName calendar_color calendar_access_level account_name ownerAccount
        visible sync_events isPrimary deleted allowedReminders`),
    events: names(`_id _sync_id calendar_id title eventLocation description eventStatus eventColor eventColor_index
        dtstart dtend duration allDay eventTimezone eventEndTimezone rrule rdate exrule exdate lastDate deleted
        original_id original_sync_id originalInstanceTime originalAllDay accessLevel availability guestsCanModify
        guestsCanInviteOthers guestsCanSeeGuests customAppPackage customAppUri hasAttendeeData organizer isOrganizer
        selfAttendeeStatus`),
    reminders: names('_id event_id minutes method'),
    attendees: names('_id event_id attendeeEmail attendeeName attendeeStatus'),
    extendedproperties: names('_id event_id name value'),
};
const ALLOWED_IN_EXCEPTION = names(`title eventLocation description eventStatus dtstart duration allDay
    eventTimezone eventEndTimezone originalInstanceTime`);

/** The few forms of SQL that callers use. */
function testOf(where, args = []) {
    let used = 0;
    const source = where
        .replace(/(\w+) IN \(([\d,]*)\)/g, (_, column, ids) => `set('${ids}').has(cell('${column}'))`)
        .replace(/(\w+) IS NULL/g, "cell('$1') === null")
        .replace(/(\w+) = (\?|\d+)/g, (_, column, value) =>
            value === '?' ? `cell('${column}') === args[${used++}]` : `cell('${column}') === '${value}'`,
        )
        .replace(/ AND /g, ' && ')
        .replace(/ OR /g, ' || ');
    if (used !== args.length) throw new Error('Wrong number of selection arguments');
    const sets = {};
    const set = (ids) => (sets[ids] ??= new Set(ids.split(',')));
    const test = new Function('cell', 'args', 'set', `return ${source}`);
    return (row) => test((column) => cellOf(row, column), args, set);
}

function cellOf(row, column) {
    if (!(column in row)) throw new Error(`Invalid column ${column}`);
    return row[column];
}

function lengthOf({ duration, dtstart, dtend }) {
    if (!duration) return dtend - dtstart;
    const [, days = 0, hours = 0, seconds = 0] = /^P(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)S)?$/.exec(duration);
    return days * DAY + hours * 3_600_000 + seconds * 1000;
}

function timesOf(list) {
    return (list ?? '').split('\n').flatMap((line) => {
        const [stamps, zoneName] = line.split(';').reverse();
        return stamps ? stamps.split(',').map((text) => timeOfStamp(text, zoneName)) : [];
    });
}

function validate(row) {
    if (!row.calendar_id || !row.eventTimezone || row.dtstart === null)
        throw new Error('A column is missing');
    if ((row.dtend === null) === !row.duration) throw new Error('Needs one of DTEND and DURATION');
    if (/COUNT.*UNTIL|UNTIL.*COUNT|undefined|NaN/.test(row.rrule)) throw new Error('Invalid recurrence rule');
    if (row.allDay === '1' && /^PT.*S$/.test(row.duration)) throw new Error('NumberFormatException');
}

/**
 * Android's calendar provider, after its published source. Occurrences are a cache that writes refresh only in
 * part, and an exception finds its series by sync id.
 */
export class CalendarProvider {
    data = {
        calendars: [],
        events: [],
        reminders: [],
        attendees: [],
        extendedproperties: [],
        instances: [],
        window: null,
        lastId: 0,
    };
    honoursExdate = true;

    /** Adds a row as a sync adapter would. */
    put(table, values) {
        this.data.window = null;
        return this.add(table, values);
    }

    add(table, values) {
        const row = Object.fromEntries(COLUMNS[table].map((column) => [column, null]));
        if ('deleted' in row) row.deleted = '0';
        this.assign(row, { ...values, _id: values._id ?? ++this.data.lastId });
        this.data[table].push(row);
        const event = table === 'attendees' && this.event(row.event_id);
        if (event && row.attendeeEmail === this.calendar(event.calendar_id).ownerAccount)
            event.selfAttendeeStatus = row.attendeeStatus;
        return row;
    }

    assign(row, values) {
        for (const [column, value] of Object.entries(values)) {
            cellOf(row, column);
            row[column] = value === null || value === undefined ? null : String(value);
        }
    }

    event = (id) => this.data.events.find((row) => row._id === String(id));
    calendar = (id) => this.data.calendars.find((row) => row._id === String(id));

    expandRows(rows) {
        const { start: min, end: max } = this.data.window;
        const exceptions = rows.filter((row) => row.original_sync_id && row.originalInstanceTime);
        for (const row of rows) {
            if (row.deleted === '1' || this.calendar(row.calendar_id)?.sync_events !== '1') continue;
            if (row.eventStatus === '2' && (row.rrule || exceptions.includes(row))) continue;
            if (row.lastDate !== null && row.lastDate < min) continue;
            const zoneName =
                row.allDay === '1' ? 'UTC' : row.eventTimezone.replace(/^GMT\+0?(\d+):00$/, 'Etc/GMT-$1');
            const starts = row.rrule ? expand(+row.dtstart, zoneName, row.rrule, max) : [+row.dtstart];
            const removed = [
                ...(this.honoursExdate ? timesOf(row.exdate) : []),
                ...exceptions
                    .filter((other) => other.original_sync_id === row._sync_id)
                    .map((other) => +other.originalInstanceTime),
            ];
            for (const begin of [...starts, ...timesOf(row.rdate)]) {
                if (!removed.includes(begin)) this.addInstance(row._id, begin, begin + lengthOf(row));
            }
        }
    }

    addInstance(event_id, begin, end) {
        this.data.instances.push({ event_id, begin: String(begin), end: String(end) });
    }

    dropInstances(rows) {
        this.data.instances = this.data.instances.filter(
            ({ event_id }) => !rows.some((row) => row._id === event_id),
        );
    }

    /** Decides from the values that were sent, not from the stored row. */
    refresh(row, sent) {
        if (!this.data.window || (sent.dtstart ?? null) === null) return;
        this.dropInstances([row]);
        if (!sent.rrule && !sent.rdate && !sent.original_id && !sent.original_sync_id) {
            return this.addInstance(row._id, sent.dtstart, sent.dtend ?? sent.dtstart);
        }
        const syncId = row.original_sync_id ?? row._sync_id;
        const masterId = row.original_id ?? row._id;
        const family = this.data.events.filter((other) =>
            syncId
                ? [other._sync_id, other.original_sync_id].includes(syncId)
                : [other._id, other.original_id].includes(masterId),
        );
        this.dropInstances(family);
        this.expandRows(syncId ? family : [row]);
    }

    setLastDate(row) {
        const finite = /COUNT|UNTIL/.test(row.rrule) && row.dtend === null;
        const zoneName = row.allDay === '1' ? 'UTC' : row.eventTimezone;
        const last =
            finite && Math.max(...expand(+row.dtstart, zoneName, row.rrule, Infinity)) + lengthOf(row);
        row.lastDate = row.dtend ?? (finite ? String(last) : null);
    }

    instances(start, end) {
        const { window } = this.data;
        if (!window || start < window.start || end > window.end) {
            this.data.window = {
                start: Math.min(start, window?.start ?? start),
                end: Math.max(end, window?.end ?? end),
            };
            this.data.instances = [];
            this.expandRows(this.data.events);
        }
        const events = new Map(this.data.events.map((row) => [row._id, row]));
        return this.data.instances
            .filter((instance) => instance.begin <= end && instance.end >= start)
            .map((instance) => ({ ...instance, calendar_id: events.get(instance.event_id).calendar_id }));
    }

    rows(path, where, args) {
        const [table, , start, end] = path.split('/');
        return (table === 'instances' ? this.instances(+start, +end) : this.data[table]).filter(
            testOf(where, args),
        );
    }

    /** The organiser is the calendar's owner unless one was given, and is compared with regard to case. */
    withCalendar(row) {
        const { ownerAccount, account_name, calendar_access_level } = this.calendar(row.calendar_id);
        const organizer = row.organizer ?? ownerAccount;
        const isOrganizer = row.isOrganizer ?? (organizer === ownerAccount ? '1' : '0');
        return { ...row, ownerAccount, account_name, calendar_access_level, organizer, isOrganizer };
    }

    /** What the calendar app shows for a row: the occurrence at the given time, or else its first. */
    shownFor(path, begin) {
        const row = this.event(path.split('/')[1]);
        return { title: row.title, start: begin ?? Number(row.dtstart) };
    }

    query({ path, columns, where, args }) {
        return this.rows(path, where, args).map((row) => {
            const view = path === 'events' ? this.withCalendar(row) : row;
            return columns.map((column) => cellOf(view, column));
        });
    }

    insert(path, values) {
        const [table, masterId] = path.split('/');
        if (table === 'exception') return this.insertException(this.event(masterId), values);
        if (table === 'extendedproperties')
            throw new Error('Only sync adapters may write extended properties');
        if (table !== 'events') return this.event(values.event_id) ? this.add(table, values)._id : null;
        if (values._sync_id) throw new Error('Only sync adapters may write to _sync_id');
        const row = this.add('events', values);
        try {
            validate(row);
        } catch (error) {
            this.data.events.pop();
            throw error;
        }
        this.setLastDate(row);
        this.refresh(row, values);
        return row._id;
    }

    insertException(master, values) {
        const forbidden = Object.keys(values).find((column) => !ALLOWED_IN_EXCEPTION.includes(column));
        if (forbidden) throw new Error(`Exceptions can't overwrite ${forbidden}`);
        const merged = { ...master, dtstart: values.originalInstanceTime, ...values };
        if (!master?.rrule || master.original_id || !merged.duration) return null;
        const row = this.add('events', {
            ...merged,
            ...{
                _id: null,
                _sync_id: null,
                rrule: null,
                rdate: null,
                exrule: null,
                exdate: null,
                duration: null,
            },
            dtend: +merged.dtstart + lengthOf(merged),
            original_id: master._id,
            original_sync_id: master._sync_id,
            originalAllDay: master.allDay,
        });
        for (const table of ['reminders', 'attendees', 'extendedproperties']) {
            for (const related of this.data[table].filter(({ event_id }) => event_id === master._id)) {
                this.add(table, { ...related, _id: null, event_id: row._id });
            }
        }
        this.refresh(row, row);
        return row._id;
    }

    update(row, values) {
        validate({ ...row, ...values });
        this.assign(row, values);
        if (['dtstart', 'dtend', 'duration', 'rrule', 'exdate'].some((column) => column in values))
            this.setLastDate(row);
        this.refresh(row, values);
        if (values.eventStatus === '2') this.dropInstances([row]);
    }

    /** A synced row is only marked, and a series leaves its synced exceptions behind. */
    deleteEvent(row) {
        if (row.rrule || row.rdate || row.original_id) this.data.window = null;
        const gone = this.data.events.filter(
            (other) => !other._sync_id && (other === row || other.original_id === row._id),
        );
        row.deleted = '1';
        this.data.events = this.data.events.filter((other) => !gone.includes(other));
        this.data.reminders = this.data.reminders.filter(
            ({ event_id }) => this.event(event_id)?.deleted === '0',
        );
        this.dropInstances([row, ...gone]);
    }

    applyOne({ kind, path, values, where, args, valueFrom, firstArgFrom, expectedCount }, ids) {
        if (Object.values(values ?? {}).some((value) => value !== null && typeof value !== 'string')) {
            throw new Error('The bridge takes text only');
        }
        if (kind === 'insert') {
            const id = this.insert(path, {
                ...values,
                ...(valueFrom && { [valueFrom.column]: ids[valueFrom.operation] }),
            });
            if (!id) throw new Error('Insert failed');
            return id;
        }
        const rows = this.rows(
            path,
            where,
            firstArgFrom === undefined ? args : [ids[firstArgFrom], ...args.slice(1)],
        );
        if (rows.length !== (expectedCount ?? rows.length)) throw new Error('Wrong number of rows');
        if (kind === 'update') rows.forEach((row) => this.update(row, values));
        else if (path === 'events') rows.forEach((row) => this.deleteEvent(row));
        else this.data[path] = this.data[path].filter((row) => !rows.includes(row));
        return null;
    }

    applyBatch(operations) {
        const before = copyOf(this.data);
        try {
            return operations.reduce((ids, operation) => [...ids, this.applyOne(operation, ids)], []);
        } catch (error) {
            this.data = before;
            throw error;
        }
    }

    /** What a sync does: rows get sync ids, and those marked as deleted go. */
    sync() {
        this.data.events = this.data.events.filter((row) => row.deleted === '0');
        this.data.instances = this.data.instances.filter(({ event_id }) => this.event(event_id));
        for (const row of this.data.events) row._sync_id ??= `sync-${row._id}`;
        for (const row of this.data.events)
            row.original_sync_id ??= this.event(row.original_id)?._sync_id ?? null;
    }
}
