import { cardLimits } from '@/Limits';
import type { EventRecord } from '@/types/Calendar';
import { shortened } from '../words/text';
import { findLinks, safeLink, webAddressOf } from './links';
import { meetingAt, type Meeting } from './meeting';

/** Somewhere to go: an address for the maps app, or a link. */
export interface Place {
    name: string;
    /** What follows the name, with the comma or slash that parts them. */
    detail: string;
    href: string | null;
}

const LOOSE_ENDS = /^[\s,;|/–-]+|[\s,;:|/(–-]+$/g;
const ONLY_A_SERVICE = /^(?:(?:microsoft )?teams|zoom|google meet|webex|online)(?: meeting| call)?$/i;
const SHOWN_PATH_LENGTH = 40;

function linkPlace(href: string): Place {
    const address = webAddressOf(href);
    if (!address) return { name: href.replace(/^(?:mailto|tel):/, ''), detail: '', href };
    const detail = address.path === '/' ? '' : shortened(address.path, SHOWN_PATH_LENGTH);
    return { name: address.host.replace(/^www\./, ''), detail, href };
}

function locationPlace(stored: string, meeting: Meeting | null): Place | null {
    const location = stored.trim().slice(0, cardLimits.linkLength + cardLimits.locationLength);
    const links = findLinks(location);
    const link = links.find(({ href }) => !meetingAt(href) || meetingAt(href)?.href !== meeting?.href);
    if (link && link.end - link.start === location.length && webAddressOf(link.href))
        return linkPlace(link.href);

    // The meeting has a row of its own.
    const joined = links.find((other) => other !== link && meetingAt(other.href));
    const words = joined ? location.slice(0, joined.start) + location.slice(joined.end) : location;
    const lines = shortened(words, cardLimits.locationLength).replace('()', '').split('\n');
    const text = lines
        .map((line) => (joined ? line.replace(LOOSE_ENDS, '') : line.trim().replace(/,$/, '')))
        .filter(Boolean)
        .join(', ');
    if (!text || (meeting && ONLY_A_SERVICE.test(text))) return null;
    const nameEnd = text.search(/, | · | \(|$/);
    return { name: text.slice(0, nameEnd), detail: text.slice(nameEnd), href: link?.href ?? null };
}

/** The location and the url, without what the meeting already says. */
export function placesOf(event: Pick<EventRecord, 'url' | 'location'>, meeting: Meeting | null): Place[] {
    const location = locationPlace(event.location ?? '', meeting);
    const url = safeLink(event.url ?? '');
    const isNew = url && url !== location?.href && !meetingAt(url);
    return [...(location ? [location] : []), ...(isNew ? [linkPlace(url)] : [])];
}
