import { cardLimits } from '@/Limits';
import { scanAddresses } from './links';
import { callAt, mayLeadToCall } from './services';

const SLASHES_PASSED = 20_000;
const HOSTS_TRIED = 1000;
const SCHEME_AND_HOST = /(?<=((?:[a-z-]{1,16}:\/\/)?)([a-z\d.-]{4,100}))\//iy;

/** Where the first call's link starts, in text too long to read. Only the hosts before its slashes are looked at. */
export function startOfFirstCall(text: string): number | null {
    const otherHosts = new Set<string>();
    let slashes = SLASHES_PASSED;
    let hosts = HOSTS_TRIED;
    let links: number = cardLimits.notes.search.links;
    for (let at = -1; slashes-- > 0 && hosts > 0 && links > 0 && (at = text.indexOf('/', at + 1)) >= 0;) {
        const before = text[at - 1];
        if (before === '<' || before === ':' || before === '/') continue;
        hosts--;
        SCHEME_AND_HOST.lastIndex = at;
        const found = SCHEME_AND_HOST.exec(text);
        if (!found || otherHosts.has(found[2])) continue;
        const [, scheme, host] = found;
        if (!mayLeadToCall(host.toLowerCase())) {
            otherHosts.add(host);
            continue;
        }
        links--;
        const start = at - host.length - scheme.length;
        // What is inside another address, as in its query, is no link of its own.
        if (/[/=@\\]/.test(text[start - 1] ?? '')) continue;
        const [link] = scanAddresses(text.slice(start, start + cardLimits.linkLength + 1), 1);
        if (link && callAt(link.href)) return start;
    }
    return null;
}
