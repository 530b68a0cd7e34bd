import { cardLimits } from '@/Limits';
import type { EventRecord } from '@/types/Calendar';
import { findLinks, isOnDomain, safeLink, webAddressOf } from './links';

export interface Meeting {
    service: string;
    host: string;
    href: string;
}

// The path tells a meeting from the help and download pages that every invitation also links to.
const ZOOM_ROOM = /^\/(?:j|w|s|my|wc)\/./;
const TEAMS_ROOM = /^\/(?:l\/meetup-join|meet)\/./;
const SERVICES = [
    { service: 'Zoom', domain: 'zoom.us', room: ZOOM_ROOM },
    { service: 'Zoom', domain: 'zoom.com', room: ZOOM_ROOM },
    { service: 'Zoom', domain: 'zoomgov.com', room: ZOOM_ROOM },
    { service: 'Google Meet', domain: 'meet.google.com', room: /^\/(?:\w{3}-\w{4}-\w{3}|lookup\/.)/ },
    { service: 'Microsoft Teams', domain: 'teams.microsoft.com', room: TEAMS_ROOM },
    { service: 'Microsoft Teams', domain: 'teams.live.com', room: TEAMS_ROOM },
    { service: 'Webex', domain: 'webex.com', room: /^\/(?:meet\/|join\/|wbxmjs\/|[\w-]+\/j\.php)./ },
    { service: 'FaceTime', domain: 'facetime.apple.com', room: /^\/join/ },
    { service: 'GoTo Meeting', domain: 'meet.goto.com', room: /^\/\w/ },
    { service: 'GoTo Meeting', domain: 'gotomeeting.com', room: /^\/join\/./ },
    { service: 'Jitsi Meet', domain: 'meet.jit.si', room: /^\/(?!static\/)./ },
    { service: 'Whereby', domain: 'whereby.com', room: /^\/(?!information|blog|user)\w/ },
    { service: 'Slack', domain: 'app.slack.com', room: /^\/huddle\/./ },
];

const REDIRECTORS = ['safelinks.protection.outlook.com', 'www.google.com'];
const MENTIONS_TRIED = 8;
const ADDRESS_END = /[\s"<>]|&(?:nbsp|lt|gt|quot);/;

/** Outlook and Google wrap the links in an invitation in a redirect of their own. */
function unwrapped(href: string): string {
    const address = webAddressOf(href);
    if (!address || !REDIRECTORS.some((domain) => isOnDomain(address.host, domain))) return href;
    const target = /^\/(?:url|ap\/[\w-]+\/)?\?(?:url|q)=([^&]+)/.exec(address.path);
    try {
        return (target && safeLink(decodeURIComponent(target[1]))) ?? href;
    } catch {
        return href;
    }
}

export function meetingAt(link: string): Meeting | null {
    const href = unwrapped(link);
    const address = webAddressOf(href);
    if (!address) return null;
    const { host, path } = address;
    const known = SERVICES.find(({ domain, room }) => isOnDomain(host, domain) && room.test(path));
    return known ? { service: known.service, host, href } : null;
}

/** The whole address around a position, so that a known name inside another host's link counts for nothing. */
function addressAround(text: string, at: number): string {
    const before = text.slice(Math.max(0, at - cardLimits.linkLength), at);
    const start = Math.max(...[...' \n\t"<>'].map((edge) => before.lastIndexOf(edge))) + 1;
    const [after] = text.slice(at, at + cardLimits.linkLength + 1).split(ADDRESS_END, 1);
    return (before.slice(start) + after).replaceAll('&amp;', '&');
}

/** Long notes are searched for the known names, and only those spots are read. */
function meetingIn(stored: string): Meeting | null {
    const text = stored.slice(0, cardLimits.meetingSearchLength);
    // İ is the one letter that grows in lower case, which would shift the positions.
    const lowerCase = text.replaceAll('İ', 'i').toLowerCase();
    const mentions: number[] = [];
    for (const { domain } of SERVICES) {
        let at = -1;
        for (let tried = 0; tried < MENTIONS_TRIED; tried++) {
            if ((at = lowerCase.indexOf(domain, at + 1)) < 0) break;
            mentions.push(at);
        }
    }
    for (const at of mentions.sort((a, b) => a - b).slice(0, MENTIONS_TRIED * 2)) {
        const meeting = findLinks(addressAround(text, at))
            .map(({ href }) => meetingAt(href))
            .find(Boolean);
        if (meeting) return meeting;
    }
    return null;
}

export const meetingOf = (event: Pick<EventRecord, 'url' | 'location' | 'notes'>): Meeting | null =>
    meetingIn(event.url ?? '') ?? meetingIn(event.location ?? '') ?? meetingIn(event.notes ?? '');
