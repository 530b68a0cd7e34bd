import { cardLimits } from '@/Limits';
import type { EventRecord } from '@/types/Calendar';
import type { Invitation, Notes } from '@/types/Invitation';
import { readLines, type Line } from '../notes/lines';
import { leadOf, wholeOf } from '../notes/notes';
import { providerLines } from '../notes/providerBlocks';
import { startOfFirstCall } from './lateCall';
import { chooseCall, meetingOf } from './meeting';
import { placesOf } from './places';
import { callAt } from './services';

type Fields = Pick<EventRecord, 'url' | 'location' | 'notes'>;

const { search } = cardLimits.notes;
const BLOCK_LINES = 30;
const callsOn = (lines: Line[]) => lines.flatMap(({ calls }) => calls);

/** Providers add their block at the end, which in very long notes is past what was read. */
function linesAtLateCall(notes: string): Line[] {
    const text = notes.slice(0, cardLimits.meetingSearchLength);
    const start = startOfFirstCall(text);
    if (start === null) return [];
    // An address in an attribute needs its tag.
    const tag = /["']/.test(text[start - 1] ?? '') ? text.lastIndexOf('<a', start) : -1;
    return readLines(notes.slice(tag < 0 ? start : tag), search).lines;
}

function read(fields: Fields, region: string | null): Invitation {
    const url = fields.url?.trim() ?? '';
    const location = fields.location?.slice(0, cardLimits.linkLength + cardLimits.locationLength) ?? '';
    const locationLines = readLines(location, search).lines;
    const { lines, finished, hasUnreadLinks } = readLines(fields.notes ?? '', search);
    // Past its share of links, a line is read without them, and a call in the last lines may lack its codes.
    const isSearched =
        (finished && !hasUnreadLinks) || callsOn(finished ? lines : lines.slice(0, -BLOCK_LINES)).length > 0;
    const late = isSearched ? [] : linesAtLateCall(fields.notes ?? '');

    const call = chooseCall([callAt(url) ?? [], ...[locationLines, lines, late].map(callsOn)].flat());
    const folded = new Set([...providerLines(lines, call), ...providerLines(late, call)]);
    return {
        meeting: call && meetingOf(call, [locationLines, lines, late], folded, region),
        places: placesOf(location, url, call),
        notes: leadOf(lines, folded, finished),
    };
}

const REMEMBERED = 16;
let recent: (Fields & { region: string | null; invitation: Invitation })[] = [];

/** Remembered by content, since a series shares its notes and each fetch makes new records. */
export function readInvitation({ url, location, notes }: Fields, region: string | null): Invitation {
    const known = recent.find(
        (one) => one.notes === notes && one.location === location && one.url === url && one.region === region,
    );
    const entry = known ?? {
        url,
        location,
        notes,
        region,
        invitation: read({ url, location, notes }, region),
    };
    recent = [entry, ...recent.filter((one) => one !== entry)].slice(0, REMEMBERED);
    return entry.invitation;
}

/** Everything in the notes, in the order in which it is stored. */
export function readWholeNotes({ notes }: Pick<Fields, 'notes'>): Notes {
    const { lines, finished } = readLines(notes ?? '', cardLimits.notes.expanded);
    return wholeOf(lines, finished);
}

const REHEARSED_NOTES = [
    'See www.example.com/a, a@example.com<mailto:a@example.com> &amp; +44 20 7946 0958 x1',
    '__________',
    'Team invites you to Zoom.',
    'Join Zoom',
    'https://www.google.com/url?q=https://zoom.us/j/1',
    'ID: 555 000 1111',
    'Passcode: 1234',
    'Dial:',
    '+1 202 555 0143,,1#',
    'More: https://zoom.us/u/a',
];

/** Builds the patterns that would otherwise stall the first tap. */
export function rehearseInvitation(region: string | null): void {
    // An engine compiles a pattern anew for text beyond Latin-1.
    for (const lines of [REHEARSED_NOTES, REHEARSED_NOTES.map((line) => `${line}\u2003`)]) {
        const location = `Room 4, 1 Main St, Leeds; ${lines[0]}`;
        for (const notes of [lines.join('\n'), `<p style="">${lines.join('<br>')}</p>`])
            read({ url: null, location, notes }, region);
    }
}
