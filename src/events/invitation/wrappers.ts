import { domainsOf, webAddressOf } from './links';

type Unwrap = (path: string) => string | undefined;

const parameter = (path: string, names: string) => new RegExp(`[?&](?:${names})=([^&#]+)`).exec(path)?.[1];

const inParameter =
    (names: string, page = '/'): Unwrap =>
    (path) =>
        path.startsWith(page) ? decodeURIComponent(parameter(path, names) ?? '') : undefined;

const fromBase64 = (text: string) => atob(text.replaceAll('-', '+').replaceAll('_', '/'));

const RUN_LENGTHS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Version 3 moves some characters to a list after the address, and leaves "*", or "**" and a count, in their place. */
const proofpoint: Unwrap = (path) => {
    if (!path.startsWith('/v3/__')) {
        const escaped = parameter(path, 'u') ?? '';
        return decodeURIComponent(
            path.startsWith('/v2/') ? escaped.replaceAll('-', '%').replaceAll('_', '/') : escaped,
        );
    }
    const end = path.lastIndexOf('__;');
    if (end < 0) return undefined;
    const moved = fromBase64(path.slice(end + 3).split('!', 1)[0]);
    let used = 0;
    return path
        .slice('/v3/__'.length, end)
        .replace(/^(https?:\/)(?!\/)/, '$1/')
        .replace(/\*\*[\w-]|\*/g, (mark) =>
            moved.slice(used, (used += mark === '*' ? 1 : RUN_LENGTHS.indexOf(mark[2]) + 2)),
        );
};

const sophos: Unwrap = (path) => fromBase64(decodeURIComponent(parameter(path, 'u') ?? ''));
const cisco: Unwrap = (path) => decodeURIComponent(path.slice(path.lastIndexOf('/') + 1));
const checkPoint: Unwrap = (path) => path.split('___')[1];

const WRAPPERS = new Map<string, Unwrap>([
    ['safelinks.protection.outlook.com', inParameter('url')],
    ['safelinks.protection.office365.us', inParameter('url')],
    ['safelinks.outlook.microsoft.com', inParameter('url')],
    ['google.com', inParameter('q|url', '/url?')],
    ['urldefense.com', proofpoint],
    ['urldefense.us', proofpoint],
    ['urldefense.proofpoint.com', proofpoint],
    ['linkprotect.cudasvc.com', inParameter('a')],
    ['secure-web.cisco.com', cisco],
    ['protection.sophos.com', sophos],
    ['trendmicro.com', inParameter('url', '/wis/clicktime/')],
    ['clicktime.symantec.com', inParameter('u')],
    ['fireeye.com', inParameter('u', '/v1/url?')],
    ['protect.checkpoint.com', checkPoint],
    ['url.avanan.click', checkPoint],
]);
const MAX_NESTING = 5;

const wrapperOf = (host: string) => domainsOf(host).find((name) => WRAPPERS.has(name));

export const isWrapper = (host: string): boolean => wrapperOf(host) !== undefined;

function inside(href: string): string | null {
    const address = webAddressOf(href);
    const domain = address && wrapperOf(address.host);
    if (!domain) return null;
    try {
        const target = WRAPPERS.get(domain)!(address.path);
        return target && webAddressOf(target) ? target : null;
    } catch {
        return null;
    }
}

/** Where a link leads once the redirects of mail filters are taken off. It has yet to pass `safeLink`. */
export function unwrapped(href: string): string {
    let link = href;
    for (let depth = 0, target; depth < MAX_NESTING && (target = inside(link)); depth++) link = target;
    return link;
}

const APP_LINKS: [RegExp, string][] = [
    [/^zoom(?:mtg|us):\/\/([\w.-]+)\/join\?(?:action=join&)?confno=(\d+)$/i, 'https://$1/j/$2'],
    [/^zoom(?:mtg|us):\/\/([\w.-]+)\/join\?(?:action=join&)?(.*?)confno=(\d+)&?/i, 'https://$1/j/$3?$2'],
    [/^msteams:\/\/?(?=l\/|meet\/)/i, 'https://teams.microsoft.com/'],
    [/^(?:msteams|(?:org\.)?jitsi[.-]meet):\/\//i, 'https://'],
    [/^chime:\/\/meeting\?pin=(\d+).*/i, 'https://chime.aws/$1'],
    [/^slack:\/\/join-huddle\?team=(\w+)&id=(\w+).*/i, 'https://app.slack.com/huddle/$1/$2'],
];

/** A meeting app's own link as its web link, which works without the app too. Any other stays as it is. */
export function throughWeb(href: string): string {
    const rewrite = href.startsWith('http') ? undefined : APP_LINKS.find(([form]) => form.test(href));
    return rewrite ? href.replace(...rewrite) : href;
}
