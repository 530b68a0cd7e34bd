import { LinkifyIt, type Match } from 'linkify-it';
import { cardLimits } from '@/Limits';
import { findPhoneNumbers } from './phoneNumbers';

export interface FoundLink {
    start: number;
    end: number;
    href: string;
}

export interface WebAddress {
    host: string;
    /** With the query and the fragment. */
    path: string;
}

// A user name, a backslash or an escape would let one host pass for another.
const WEB_ORIGIN = /^https?:\/\/([^\s/?#\\@:%]{1,253})(?::\d{1,5})?(?=[/?#]|$)/i;
const LATIN_LOOKALIKE = /[\u0131\u0250-\u058f\u13a0-\u13ff\u1d00-\u1dbf\u2000-\u2bff\uff00-\uffef]/;

/** Null for anything but a web link whose host is what it seems. */
export function webAddressOf(href: string): WebAddress | null {
    const origin = WEB_ORIGIN.exec(href);
    if (!origin || (LATIN_LOOKALIKE.test(origin[1]) && /[a-z]/i.test(origin[1]))) return null;
    return { host: origin[1].toLowerCase(), path: href.slice(origin[0].length) };
}

/** The host, then each domain above it. */
export function domainsOf(host: string): string[] {
    const domains = [];
    for (let at = 0, dot; (dot = host.indexOf('.', at)) >= 0; at = dot + 1) domains.push(host.slice(at));
    return domains;
}

const UNSEEN_CHARACTER = /[^ -~\u00a0-\u200a\u2010-\u2027\u202f-\u205f\u2070-\ufefe\uff00-\uffff]/;

/** The address as it may be handed to another app, or null if it may not. Every link passes through here. */
export function safeLink(address: string): string | null {
    const href = address.trim();
    if (href.length > cardLimits.linkLength || UNSEEN_CHARACTER.test(href)) return null;
    const colon = href.indexOf(':');
    // Android finds no app for a scheme in capitals, and a dialler drops whatever follows a bare #.
    const scheme = href.slice(0, colon + 1).toLowerCase();
    const rest = href.slice(colon + 1);
    if (scheme === 'tel:') {
        const number = rest.replace(/^\/\/|%20|[ ()]/g, '').replace(/^%2b/i, '+');
        return /^\+?\d/.test(number) ? scheme + number.replaceAll('#', '%23') : null;
    }
    const isAllowed = scheme === 'mailto:' ? /^\S/.test(rest) : webAddressOf(href);
    return isAllowed ? scheme + rest.replaceAll(' ', '%20') : null;
}

/** A link as a person would write it. */
export const writtenLink = (href: string): string =>
    href.startsWith('tel:') ? href.slice(4).replaceAll('%23', '#') : href.replace(/^mailto:/, '');

const linkify = new LinkifyIt({ fuzzyLink: true, maxLength: cardLimits.linkLength * 2 })
    .tlds(['app', 'dev', 'aws'], true)
    .add('ftp:', null)
    .add('//', null);

// Without a scheme, "notes.md" and "run.py" would pass for web addresses.
const PLAINLY_WEB = /^www\.|\/|\.(?:com|org|net|edu|gov|co\.uk)$/i;
const MAY_HOLD_ADDRESS = /\.[^\s\d.]|:\/\//;

function hrefOf({ schema, raw, url }: Match): string {
    if (schema) return url;
    return PLAINLY_WEB.test(raw) ? `https://${raw}` : '';
}

/** The web, mail and phone links in a short text, in order and never overlapping. */
export function findLinks(text: string): FoundLink[] {
    const matches = MAY_HOLD_ADDRESS.test(text) ? linkify.match(text) : null;
    const addresses = (matches ?? []).map((match) => ({
        start: match.index,
        end: match.lastIndex,
        href: hrefOf(match),
    }));
    const links: FoundLink[] = [];
    for (const found of [...addresses, ...findPhoneNumbers(text)].sort((a, b) => a.start - b.start)) {
        const href = safeLink(found.href);
        if (href && found.start >= (links.at(-1)?.end ?? 0)) links.push({ ...found, href });
    }
    return links;
}

const ADDRESS_START = /(?:[a-z][a-z.-]{1,15}:\/?|(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,12})\//iy;
const ADDRESS_REST = /[!#-;=?-{}~\u00c0-\u1fff]*/y;
const PART_OF_HOST = /[\w.:@\\%\u00c0-\u1fff-]/;
const HOST_REACH = 100;

function withoutClosingMarks(address: string): string {
    let end = address.length;
    const closers = address.includes('(') ? ".,;:!?']*" : ".,;:!?']*)";
    while (closers.includes(address[end - 1])) end--;
    return address.slice(0, end);
}

/**
 * Addresses with a path, in any scheme, found from their slashes. It is far cheaper than `findLinks`, and
 * serves to recognise a meeting. The hrefs have yet to pass `safeLink`.
 */
export function scanAddresses(text: string, tries: number): FoundLink[] {
    const found: FoundLink[] = [];
    for (let from = 0, at; tries-- > 0 && (at = text.indexOf('/', from)) >= 0;) {
        let start = at;
        while (start > Math.max(from, at - HOST_REACH) && PART_OF_HOST.test(text[start - 1])) start--;
        // A label may touch its address, as in "Join:https://…".
        const colon = text.slice(start, Math.max(start, at - 1)).lastIndexOf(':');
        ADDRESS_START.lastIndex = start += colon + 1;
        from = at + 1;
        if (!ADDRESS_START.test(text)) continue;
        ADDRESS_REST.lastIndex = 0;
        const [word] = ADDRESS_REST.exec(text.slice(start, start + cardLimits.linkLength + 1))!;
        const address = withoutClosingMarks(word);
        const hasScheme = text[at - 1] === ':';
        found.push({ start, end: start + address.length, href: hasScheme ? address : `https://${address}` });
        from = Math.max(from, start + word.length);
    }
    return found;
}
