import { calendarOf } from '../records';
import type { Bridge } from '../system/bridge';
import type { CalendarBackend } from '../store/CalendarBackend';
import { phoneAccess } from '../system/library';
import { Batch, detailValues } from './batch';
import { usableCalendars } from './calendars';
import { occurrenceOf, readInstances, readRows } from './eventRows';
import { findTarget } from './findTarget';
import { libraryOnlyBackend } from './libraryOnlyBackend';
import { oneOf, providerOver } from './provider';
import { remindersOf } from './reminders';

const ACCESS_CONTRIBUTOR = 500;
const CALENDAR_COLUMNS = [
    '_id',
    'calendar_displayName',
    'calendar_color',
    'calendar_access_level',
    'account_name',
    'visible',
    'sync_events',
    'isPrimary',
] as const;

const hexOf = (argb: string | null) => argb && `#${(Number(argb) & 0xffffff).toString(16).padStart(6, '0')}`;

export function createAndroidBackend(bridge: Bridge): CalendarBackend {
    const provider = providerOver(bridge);
    return {
        ...phoneAccess(bridge),
        async calendars() {
            const rows = await provider.query('calendars', CALENDAR_COLUMNS, 'deleted = 0');
            return usableCalendars(
                rows.map((row) => ({
                    calendar: calendarOf({
                        id: String(row._id),
                        title: row.calendar_displayName,
                        color: hexOf(row.calendar_color)?.toUpperCase(),
                        writable: Number(row.calendar_access_level) >= ACCESS_CONTRIBUTOR,
                        source: row.account_name,
                    }),
                    visible: row.visible === '1',
                    synced: row.sync_events === '1',
                    primary: row.isPrimary === '1',
                })),
            );
        },
        async list(calendarId, range, zone) {
            const instances = await readInstances(provider, calendarId, range);
            if (instances.length === 0) return [];
            const ids = [...new Set(instances.map(({ rowId }) => rowId))];
            const rows = new Map((await readRows(provider, oneOf('_id', ids))).map((row) => [row.id, row]));
            return instances.flatMap(({ rowId, start, end }) => {
                const row = rows.get(rowId);
                return row ? occurrenceOf(row, { start, end, allDay: row.timing.span.allDay }, zone) : [];
            });
        },
        find: (event, zone) => findTarget(provider, event, zone),
        async create({ details, span, series }, zone) {
            const batch = new Batch();
            const timing = { span, zoneName: zone.name, rule: series?.rule ?? null, skipped: [] };
            batch.insert(detailValues(details), timing, remindersOf(details.alarms));
            await provider.apply(batch.operations);
        },
        viewer: libraryOnlyBackend.viewer,
    };
}
