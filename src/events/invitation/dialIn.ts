import type { DialIn } from '@/types/Invitation';
import type { Line } from '../notes/lines';
import { writtenLink } from './links';
import { callingCodeOf, findPhoneNumbers, regionOfNumber, telLink, type FoundNumber } from './phoneNumbers';

// Checking a number is the costly step, and a provider may list a hundred.
const NUMBERS_CHECKED = 16;
const HAS_CODE = /[,;]\*?\d|PIN/i;

function numberOn({ words, runs }: Line): Pick<FoundNumber, 'number' | 'code'> | null {
    const [written] = findPhoneNumbers(words);
    if (!written || written.code) return written ?? null;
    const linked = runs.find(({ href }) => href?.startsWith('tel:'))?.href;
    return { number: written.number, code: /[,;].*/.exec(writtenLink(linked ?? ''))?.[0] ?? '' };
}

/**
 * The number for a region, or else the first. A listed number takes the code of its neighbours, or the one
 * given. Outside a provider's block only a number with its own code counts: the rest are people's phones.
 */
export function dialInOf(
    lines: Line[],
    folded: Set<Line>,
    code: string | null,
    region: string | null,
): DialIn | null {
    const isCoded = (line: Line) =>
        HAS_CODE.test(line.words) ||
        line.runs.some(({ href }) => href?.startsWith('tel:') && HAS_CODE.test(href));
    const listed = lines.filter(
        (line) => (line.isNumber && folded.has(line)) || (line.words.includes('+') && isCoded(line)),
    );
    const callingCode = region && callingCodeOf(region);
    const local = callingCode ? listed.filter(({ words }) => words.includes(callingCode)) : [];

    let chosen = null;
    // Several countries share +1 and +44.
    for (const line of local.slice(0, NUMBERS_CHECKED)) {
        const found = numberOn(line);
        if (!found) continue;
        const isHome = regionOfNumber(found.number) === region;
        if (isHome || !chosen) chosen = found;
        if (isHome) break;
    }
    for (const line of listed.slice(0, NUMBERS_CHECKED)) chosen ??= numberOn(line);
    if (!chosen) return null;

    const coded = chosen.code ? undefined : listed.find(isCoded);
    const wholeCode = chosen.code || (coded && numberOn(coded)?.code) || code || '';
    return { number: chosen.number, href: telLink(chosen.number, wholeCode) };
}
