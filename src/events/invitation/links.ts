import { LinkifyIt, type Match } from 'linkify-it';
import { cardLimits } from '@/Limits';
import { findPhoneNumbers } from './phoneNumbers';

export interface FoundLink {
    start: number;
    end: number;
    href: string;
}

const ALLOWED = /^(?:https?:\/\/[^\s/]|mailto:\S|tel:[+(\d])/i;
const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/;

/** The address as it may be handed to another app, or null if it may not. Every link passes through here. */
export function safeLink(address: string): string | null {
    const href = address.trim().replace(/^tel:\/\//i, 'tel:');
    if (href.length > cardLimits.linkLength || !ALLOWED.test(href) || CONTROL_CHARACTER.test(href))
        return null;
    const colon = href.indexOf(':');
    // Android finds no app for a scheme in capitals, and a dialler drops whatever follows a bare #.
    const scheme = href.slice(0, colon).toLowerCase();
    const rest = href.slice(colon);
    if (scheme === 'tel') return scheme + rest.replace(/[ ()]/g, '').replaceAll('#', '%23');
    return scheme + rest.replaceAll(' ', '%20');
}

const WEB_ADDRESS = /^https?:\/\/([^\s/?#\\@:]+)(?::\d+)?([/?#].*)?$/;

/** Null for anything but a web link, and for one whose host hides behind a user name or a backslash. */
export function webAddressOf(href: string): { host: string; path: string } | null {
    const parts = WEB_ADDRESS.exec(href);
    return parts && { host: parts[1].toLowerCase(), path: parts[2] ?? '' };
}

export const isOnDomain = (host: string, domain: string): boolean =>
    host === domain || host.endsWith(`.${domain}`);

const linkify = new LinkifyIt({ fuzzyLink: true, maxLength: cardLimits.linkLength * 2 })
    .tlds(['app', 'dev', 'aws'], true)
    .add('ftp:', null)
    .add('//', null);

// Without a scheme, "notes.md" and "run.py" would pass for web addresses.
const PLAINLY_WEB = /^www\.|\/|\.(?:com|org|net|edu|gov|co\.uk)$/i;

function hrefOf({ schema, raw, url }: Match): string {
    if (schema) return url;
    return PLAINLY_WEB.test(raw) ? `https://${raw}` : '';
}

/** The web, mail and phone links in plain text, in order and never overlapping. */
export function findLinks(text: string): FoundLink[] {
    const addresses = (linkify.match(text) ?? []).map((match) => ({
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
