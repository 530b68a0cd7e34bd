import type { DialIn } from '@/types/Invitation';
import type { Line } from '../notes/lines';
import { writtenLink } from './links';
import {
    callingCodeOf,
    findPhoneNumbers,
    regionOfNumber,
    spacedNumber,
    telLink,
    type FoundNumber,
} from './phoneNumbers';

// Checking a number is the costly step, and a provider may list a hundred.
const NUMBERS_CHECKED = 16;
const HAS_CODE = /[,;]\*?\d|PIN/i;

function numberOn({ words, runs }: Line): Pick<FoundNumber, 'number' | 'code'> | null {
    const [written] = findPhoneNumbers(words);
    if (!written || written.code) return written ?? null;
    const linked = runs.find(({ href }) => href?.startsWith('tel:'))?.href;
    return { number: written.number, code: /[,;].*/.exec(writtenLink(linked ?? ''))?.[0] ?? '' };
}

/** Lines that differ only in their figures and brackets name the same country. */
function onePerCountry(lines: Line[]): Line[] {
    const seen = new Set<string>();
    return lines.filter(({ words }) => {
        const country = words.replace(/\([^)]{3,}\)|[\d\s+,#*.•-]+/g, '');
        return !country || (!seen.has(country) && seen.add(country));
    });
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
    const numbered = lines.filter(({ isNumber, words }) => isNumber || words.includes('+'));
    const coded = numbered.filter(isCoded);
    const listed = [...new Set([...coded, ...numbered.filter((line) => folded.has(line))])];
    const callingCode = region && callingCodeOf(region);
    const local = callingCode ? listed.filter(({ words }) => words.includes(callingCode)) : [];

    let chosen = null;
    // Several countries share +1 and +44.
    for (const line of onePerCountry(local).slice(0, NUMBERS_CHECKED)) {
        const found = numberOn(line);
        if (!found) continue;
        const isHome = regionOfNumber(found.number) === region;
        if (isHome || !chosen) chosen = found;
        if (isHome) break;
    }
    for (const line of listed.slice(0, NUMBERS_CHECKED)) chosen ??= numberOn(line);
    if (!chosen) return null;

    const written = chosen.code || (coded[0] && numberOn(coded[0])?.code) || '';
    // Booking pages write the id after the number, and leave the passcode out.
    const wholeCode = code?.startsWith(written) ? code : written;
    return { number: spacedNumber(chosen.number), href: telLink(chosen.number, wholeCode) };
}
