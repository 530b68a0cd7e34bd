import { messages } from '../messages';
import type { NewEvent } from '../store/CalendarBackend';
import type { Details } from '../writeRules';
import type { EventRow } from './eventRows';
import { oneOf, type Provider } from './provider';

// Android has no column for an event's link or call. Sync adapters keep them where no other app may write.

export function withLinkInNotes({ url, ...details }: NewEvent['details']): Details {
    if (!url || details.notes?.includes(url)) return details;
    return { ...details, notes: details.notes ? `${details.notes}\n\n${url}` : url };
}

const CALL_PROPERTY = /conferenc|hangout|onlinemeeting|teamsmeeting/i;
const CALL_SERVICE = /\b(microsoft teams|google meet|zoom|webex|skype)\b/i;
/** Google frames the text that it writes for an attached call with this. */
const GOOGLE_CALL_BLOCK = '-::~:~::~';

function mentionsAttachedCall({ columns, details }: EventRow): boolean {
    if (!columns._sync_id) return false;
    const [location, notes] = [details.location ?? '', details.notes ?? ''];
    if (notes.includes(GOOGLE_CALL_BLOCK)) return true;
    return CALL_SERVICE.test(location) && !location.includes('://') && !notes.includes('://');
}

/** Why the rows cannot be copied whole, if they cannot. */
export async function lostInCopy(provider: Provider, rows: EventRow[]): Promise<string | null> {
    if (rows.some(({ details }) => details.url)) return messages.link;
    if (rows.some(mentionsAttachedCall)) return messages.call;
    const theirs = oneOf(
        'event_id',
        rows.map(({ id }) => id),
    );
    const properties = await provider.query('extendedproperties', ['name', 'value'], theirs);
    return properties.some(({ name, value }) => CALL_PROPERTY.test(`${name} ${value}`))
        ? messages.call
        : null;
}
