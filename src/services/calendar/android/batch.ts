import type { Span } from '@/events/repeat/span';
import type { Details, Edit } from '../writeRules';
import { CONTENT_COLUMNS, type EventRow } from './eventRows';
import type { Operation, Values } from './provider';
import { remindersOf, type Reminder } from './reminders';
import { durationOf, timingValues, type Timing } from './timing';

/** A stored row's id, or the place in the batch of the operation that inserts it. */
type RowRef = string | number;

const DETAIL_COLUMNS = {
    calendarId: 'calendar_id',
    title: 'title',
    location: 'eventLocation',
    notes: 'description',
};

export function detailValues(details: Partial<Details>): Values {
    const values: Values = {};
    for (const [name, column] of Object.entries(DETAIL_COLUMNS)) {
        const value = details[name as keyof typeof DETAIL_COLUMNS];
        if (value !== undefined) values[column] = value ?? '';
    }
    return values;
}

/** An event keeps its zone. One that had none, being all-day, takes the user's. */
export const zoneAfter = ({ timing }: EventRow, userZoneName: string): string =>
    timing.span.allDay ? userZoneName : timing.zoneName;

const endZoneValues = (row: EventRow, span: Span): Values =>
    span.allDay === row.timing.span.allDay ? {} : { eventEndTimezone: null };

const selecting = (column: string, ref: RowRef) =>
    typeof ref === 'string'
        ? { where: `${column} = ?`, args: [ref] }
        : { where: `${column} = ?`, args: [''], firstArgFrom: ref };

/** Matches the row only while it is timed as it was read, so that a sync in between fails the batch. */
function stillAsRead({ id, columns }: EventRow) {
    const guarded = (['dtstart', 'rrule', 'exdate'] as const).map((name) => [name, columns[name]] as const);
    const tests = guarded.map(([name, value]) => (value === null ? `${name} IS NULL` : `${name} = ?`));
    return {
        where: ['_id = ?', 'deleted = 0', ...tests].join(' AND '),
        args: [id, ...guarded.flatMap(([, value]) => value ?? [])],
        expectedCount: 1,
    };
}

/** Collects the operations of one atomic write. */
export class Batch {
    readonly operations: Operation[] = [];

    private add(operation: Operation): number {
        return this.operations.push(operation) - 1;
    }

    private addReminders(ref: RowRef, reminders: Reminder[]) {
        for (const { minutes, method } of reminders) {
            const values = { minutes: String(minutes), method };
            this.add(
                typeof ref === 'string'
                    ? { kind: 'insert', path: 'reminders', values: { ...values, event_id: ref } }
                    : {
                          kind: 'insert',
                          path: 'reminders',
                          values,
                          valueFrom: { column: 'event_id', operation: ref },
                      },
            );
        }
    }

    private changeReminders(ref: RowRef, row: EventRow, { alarms }: Partial<Details>) {
        if (!alarms) return;
        this.add({ kind: 'delete', path: 'reminders', ...selecting('event_id', ref) });
        this.addReminders(ref, remindersOf(alarms, row.reminders));
    }

    insert(content: Values, timing: Timing, reminders: Reminder[]): void {
        const given = Object.entries({ ...content, ...timingValues(timing) }).filter(
            ([, value]) => value !== null,
        );
        this.addReminders(
            this.add({ kind: 'insert', path: 'events', values: Object.fromEntries(given) }),
            reminders,
        );
    }

    insertCopy(row: EventRow, details: Partial<Details>, timing: Timing): void {
        const content = Object.fromEntries(CONTENT_COLUMNS.map((column) => [column, row.columns[column]]));
        // A colour key belongs to one account, and another would reject it.
        const color: Values = details.calendarId ? { eventColor_index: null } : {};
        this.insert(
            { ...content, ...color, ...endZoneValues(row, timing.span), ...detailValues(details) },
            timing,
            details.alarms ? remindersOf(details.alarms, row.reminders) : row.reminders,
        );
    }

    /** Without a timing, the row's dates and rule are not touched. */
    update(row: EventRow, details: Partial<Details>, timing?: Timing, more: Values = {}): void {
        // Other apps write EXDATE in other forms, so it is rewritten only when its dates change.
        const exdate: Values =
            String(timing?.skipped) === String(row.timing.skipped) ? { exdate: row.columns.exdate } : {};
        const values = {
            ...detailValues(details),
            ...(timing && {
                ...timingValues(timing),
                ...exdate,
                ...endZoneValues(row, timing.span),
            }),
            ...more,
        };
        if (Object.keys(values).length)
            this.add({ kind: 'update', path: 'events', values, ...stillAsRead(row) });
        this.changeReminders(row.id, row, details);
    }

    /** The provider copies the series' guests, reminders and sync data to the exception. */
    insertException(series: EventRow, original: number, more: Values = {}): number {
        const values = {
            originalInstanceTime: String(original),
            duration: durationOf(series.timing.span),
            ...more,
        };
        return this.add({ kind: 'insert', path: `exception/${series.id}`, values });
    }

    /** The insert takes no end date and keeps the series' last date, so the timing follows as an update. */
    insertEditedException(series: EventRow, original: number, edit: Edit, timing: Timing): void {
        const ref = this.insertException(series, original);
        const values = {
            ...detailValues(edit.details),
            ...timingValues(timing),
            ...endZoneValues(series, timing.span),
        };
        this.add({ kind: 'update', path: 'events', values, ...selecting('_id', ref), expectedCount: 1 });
        this.changeReminders(ref, series, edit.details);
    }

    delete(row: EventRow): void {
        this.add({ kind: 'delete', path: 'events', ...stillAsRead(row) });
    }
}
