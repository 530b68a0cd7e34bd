import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export interface FoundNumber {
    start: number;
    end: number;
    href: string;
    /** As written, without the code. */
    number: string;
    /** What is dialled after the number, pauses first, or empty. */
    code: string;
}

// Bare groups of digits are left alone: in notes they are meeting ids, dates and sums more often than phones.
const NUMBER_FORMS = [
    /\+[1-9](?:[ \u00a0().\u2011\u2013-]{0,3}\d){6,19}/,
    /(?:1[ -])?(?:\([2-9]\d\d\) ?\d{3}[ .-]|[2-9]\d\d[.-]\d{3}[.-])\d{4}/,
    /(?:0[1-9]\d{0,3}[ -]|\(0[1-9]\d{0,3}\) ?)\d{3,4}[ -]?\d{3,4}/,
    /0[1-9](?:[ .]\d\d){4}/,
];
const NUMBER = new RegExp(
    `(^|tel[:.] ?|[^\\w+/=.-])(${NUMBER_FORMS.map(({ source }) => source).join('|')})(?!\\d|[:/]\\d)`,
    'gi',
);
const PAUSES = /\u202c?((?: ?,{2,8} ?[\d*#]{1,32}|[,;][\d*#]{1,32}){1,4})/y;
// Google wraps the number and the PIN in direction marks. Without a closing #, a short last group is no part of it.
const WRITTEN_CODE =
    /[ \u00a0\u202a-\u202c,;(]{0,4}(?:PIN(?:-?code)?|code(?: PIN)?|access code|ext\.?|x)[ \u00a0]?[:：]?[ \u00a0\u202a]{0,2}(\d[\d \u00a0-]{0,22}\u202c?#|\d{3,4}(?:[ \u00a0-]\d{2,4}){0,3}[ \u00a0-]\d{3,4}(?!\d)|\d{1,15})/iy;

// A capital starts the name of a country, unless it is a German unit of time.
const COUNTED_WORD = /^ (?:[a-zà-ÿ]|Min|Std|Stunde|Tag|Uhr|Woche)/;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The code that is dialled after a pause, from the way it is written. */
export const codeOf = (written: string): string => `,,${written.replace(/[^\d#]/g, '')}`;

const dialled = (number: string) => number.replace('(0)', '').replace(/[^+\d]/g, '');

export const telLink = (number: string, code: string): string =>
    `tel:${dialled(number)}${code.replaceAll('#', '%23')}`;

/** An international number without the figures that merely follow it. Null if no country has such a number. */
function withoutFollowers(written: string, isBeforeWord: boolean): string | null {
    const groups = written.split(/(?=[ \u00a0])/);
    // Where numbers vary in length, "… 901820 10 Minuten" is valid too. Numbers written in pairs are spared.
    const endsInCount = isBeforeWord && /\d{3}[ \u00a0]\d\d?$/.test(written);
    const readings = [0, 1, 2, 3].map((dropped) =>
        groups
            .slice(0, groups.length - dropped)
            .join('')
            .replace(/\D+$/, ''),
    );
    if (endsInCount) readings.unshift(readings[1]);
    let possible: string | null = null;
    for (const reading of readings) {
        const number = parsePhoneNumberFromString(dialled(reading), { extract: false });
        if (number?.isValid()) return reading;
        if (number?.isPossible()) possible ??= reading;
    }
    return possible;
}

function matchAt(pattern: RegExp, text: string, at: number) {
    pattern.lastIndex = at;
    return pattern.exec(text);
}

/** A dial-in keeps its pauses and code, and a PIN or extension written after it is dialled too. */
export function findPhoneNumbers(text: string): FoundNumber[] {
    const found: FoundNumber[] = [];
    for (let from = 0, match; (match = matchAt(NUMBER, text, from));) {
        const [, before, written] = match;
        const start = match.index + before.length;
        from = start + written.length;
        const isBeforeWord = COUNTED_WORD.test(text.slice(from, from + 8));
        const number = written.startsWith('+') ? withoutFollowers(written, isBeforeWord) : written;
        if (!number) continue;
        from = start + number.length;
        const pauses = matchAt(PAUSES, text, from);
        const spelled = pauses ? null : matchAt(WRITTEN_CODE, text, from);
        const code = pauses?.[1].replaceAll(' ', '') ?? (spelled ? codeOf(spelled[1]) : '');
        from += (pauses ?? spelled)?.[0].length ?? 0;
        found.push({ start, end: from, href: telLink(number, code), number, code });
    }
    return found;
}

/** "+44" for "GB". Null for a region that has none. */
export const callingCodeOf = (region: string): string | null =>
    isSupportedCountry(region) ? `+${getCountryCallingCode(region)}` : null;

export const regionOfNumber = (number: string): string | undefined =>
    parsePhoneNumberFromString(dialled(number), { extract: false })?.country;

/** A number made for one-tap dialling has no spaces, and is hard to read or key in. */
export const spacedNumber = (number: string): string =>
    (/^\+\d+$/.test(number) && parsePhoneNumberFromString(number)?.formatInternational()) || number;
