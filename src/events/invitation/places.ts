import { cardLimits } from '@/Limits';
import type { Place } from '@/types/Invitation';
import { withoutUnseen } from '../notes/labels';
import { shortened } from '../words/text';
import { holdsCredential } from './credentials';
import { findLinks, safeLink, scanAddresses, webAddressOf, writtenLink, type FoundLink } from './links';
import { findPhoneNumbers } from './phoneNumbers';
import { callAt, isSameCall, type Call } from './services';
import { SERVICE_NAME } from './vocabulary';
import { unwrapped } from './wrappers';

const SHOWN_PATH_LENGTH = 40;
const MAX_PLACES = 6;

// No digit comes before a word, or "3rd floor" would be a road.
const wholeWords = (words: string) => `(?:^|[^a-zà-ÿ\\d])(?:${words.replace(/\s+/g, '|')})(?![a-zà-ÿ])`;
const ROOM = new RegExp(
    `${wholeWords(`[a-z]{0,12}room rm conf floor level building bldg desk booth office [a-z]{0,14}raum zimmer [a-z]{0,8}saal
        etage étage stock og gebäude büro salle bureau bâtiment sala aula piso planta zaal`)}|会議室|会议室|회의실|переговорн|\\(\\d{1,3}\\)(?: \\[.*\\])?$`,
    'i',
);
const STREET_OR_VENUE = new RegExp(
    `${wholeWords(`street st road rd avenue ave av lane ln drive boulevard blvd way square place highway rue quai calle
        avenida plaza paseo rua praça via piazza ul [a-zà-ÿß]{0,20}(?:straße|strasse|str|weg|platz|allee|gasse|straat|gracht|gatan|vej)
        caf[eé] coffee restaurant bar pub hotel station airport terminal park museum library school university college hospital
        clinic church stadium arena theat(?:re|er) cinema gym cent(?:re|er) market [a-z]{0,6}bahnhof flughafen gare aéroport`)}|ул\\.|улица|[区市路駅]|丁目`,
    'i',
);
const HOUSE_OR_POSTCODE =
    /^\d{1,5}[a-z]? [a-zà-ÿ]{2,} [a-zà-ÿ]|\b\d{5}\b|\b[a-z]{1,2}\d\w? \d[a-z]{2}\b|^-?\d+\.\d{3}/i;
const NOWHERE =
    /^(?:tb[acd]|n\/a|none|home|wfh|here|kitchen|lobby|reception|canteen|see .*|[^a-zà-\uffff]*)$/i;
const isSpot = (part: string) => STREET_OR_VENUE.test(part) || HOUSE_OR_POSTCODE.test(part);
const isRoom = (part: string) =>
    holdsCredential(part) ||
    (ROOM.test(part) && !(/\d/.test(part) && STREET_OR_VENUE.test(part) && !part.includes('(')));

// What is left of "Microsoft Teams-Besprechung" or "Tel:" without these says nothing that the card does not.
const ABOUT_A_CALL = new RegExp(
    `${SERVICE_NAME.source}|microsoft|cisco|meeting|besprechung|réunion|reuni[oóã][no]e?|vergadering|möte|会議|会议|online|virtual|remote|video|call|conference|(?:tele)?phone|link|join|\\b(?:tel|dial|in|on|via|or|and|by|de|do|di)\\b|\\(instructions in description\\)|[\\s.,:&+()/-]`,
    'gi',
);
const isAboutCall = (text: string) => text.replace(ABOUT_A_CALL, '') === '';
const LOOSE_ENDS = /^(?:[\s,:/)–]|-(?!\d)|(?:or|and) )+|(?:[\s,:/(–-]| (?:or|and))+$/g;
// What is left of "Leeds (Tel: 0113…)" once the number is cut out.
const LABEL_OF_NUMBER = / \(?(?:t[eé]l|telefon|phone|call)\.? ?:? ?;/gi;

function linkPlace(href: string, written: string): Place {
    if (href.startsWith('tel:')) {
        const [{ number, code } = { number: written, code: '' }] = findPhoneNumbers(written);
        return { kind: 'phone', name: number, detail: code.replace(/^[,;]+/, 'Code '), href };
    }
    const target = safeLink(unwrapped(href)) ?? href;
    const address = webAddressOf(target);
    if (!address) return { kind: 'link', name: writtenLink(href), detail: '', href };
    const detail = address.path === '/' ? '' : shortened(address.path, SHOWN_PATH_LENGTH);
    return { kind: 'link', name: address.host.replace(/^www\./, ''), detail, href: target };
}

const named = ([name, ...rest]: string[]) => ({ name, detail: rest.join(', ') });

/** Rooms before or after an address are no part of it. A bare name beside a room or a call is taken for a room. */
function placesNamed(parts: string[], standsAlone: boolean): Place[] {
    const first = parts.findIndex((part) => !isRoom(part));
    const last = parts.findLastIndex((part) => !isRoom(part));
    const spot = first < 0 ? [] : parts.slice(first, last + 1);
    if (spot.filter((part) => !isRoom(part)).length < 2 && !spot.some(isSpot)) {
        const isName = standsAlone && spot.length === parts.length && !NOWHERE.test(parts[0]);
        return [
            isName ? { kind: 'name', ...named(parts), address: parts[0] } : { kind: 'room', ...named(parts) },
        ];
    }
    const rooms = [...parts.slice(0, first), ...parts.slice(last + 1)];
    const address: Place = { kind: 'address', ...named(spot), address: spot.join(', ') };
    return rooms.length ? [{ kind: 'room', ...named(rooms) }, address] : [address];
}

function placesInWords(words: string, hasCall: boolean, hasLink: boolean): Place[] {
    const hasTarget = hasCall || hasLink;
    return words
        .replace(LABEL_OF_NUMBER, ';')
        .split(/[;|]| \/ /)
        .filter((segment) => segment.trim())
        .flatMap((segment, _, { length }) => {
            const parts = segment
                .split(/, |\n| · | [-–] (?=\D)|、/)
                .map((part) =>
                    part
                        .replace('()', '')
                        .replace(LOOSE_ENDS, '')
                        .replace(/^\((.*)\)$|^\((?=[^)]*$)/, '$1'),
                )
                .filter((part) => part && !(hasTarget && (isAboutCall(part) || holdsCredential(part))));
            if (parts.length === 0) return [];
            return parts.every(isAboutCall)
                ? [{ kind: 'room', ...named(parts) }]
                : placesNamed(parts, length === 1 && !hasCall);
        });
}

/** Calls and app links are found by their slashes. The costly search gets only the text between them. */
function linksIn(location: string): { words: string; links: (FoundLink & { written: string })[] } {
    const cutOut = (text: string, links: FoundLink[]) =>
        links.reduceRight((rest, { start, end }) => `${rest.slice(0, start)};${rest.slice(end)}`, text);
    const long = scanAddresses(location, MAX_PLACES * 2).filter(
        ({ start, href }) => location.startsWith(href, start) || callAt(href),
    );
    const rest = shortened(cutOut(location, long), cardLimits.locationLength);
    const short = findLinks(rest);
    return {
        words: cutOut(rest, short),
        links: [
            ...long.map((link) => ({ ...link, written: link.href })),
            ...short.map((link) => ({ ...link, written: rest.slice(link.start, link.end) })),
        ],
    };
}

/** What the location and the url hold, without what the meeting already says. */
export function placesOf(location: string, url: string, call: Call | null): Place[] {
    const { words, links } = linksIn(withoutUnseen(location));
    const targets = new Map<string, Place>();
    const refused: Place[] = [];
    for (const { href: link, written } of [...links, { href: url, written: writtenLink(url) }]) {
        const other = callAt(link);
        if (other && call && isSameCall(other, call)) continue;
        const href = other?.href ?? safeLink(link);
        if (href) targets.set(href, targets.get(href) ?? linkPlace(href, written));
        else if (link !== url)
            refused.push({ kind: 'room', name: shortened(written, SHOWN_PATH_LENGTH * 2), detail: '' });
    }
    const places = placesInWords(words, call !== null, targets.size > 0);
    return [...places.slice(0, MAX_PLACES), ...[...targets.values(), ...refused].slice(0, MAX_PLACES)];
}
