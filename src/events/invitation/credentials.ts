import type { Line } from '../notes/lines';
import { codeOf, digitsOf } from './phoneNumbers';
import { ID_LABEL, PASSCODE_LABEL, PHONE_CODE_LABEL } from './vocabulary';

export interface Credentials {
    id: string | null;
    passcode: string | null;
    /** The passcode in digits, for callers. */
    phonePasscode: string | null;
    /** What a caller dials instead of the id, pauses first. */
    phoneCode: string | null;
}

// A label follows no other word, so that "Wi-Fi password" is not the meeting's.
const labelled = (label: string, value: string) =>
    new RegExp(`(?:^|[\\d,;|(·•.)#–] ?| [/-] |the )(?:${label})(?: ?\\([^)]{1,30}\\))? ?${value}`, 'i');

const GROUPED_DIGITS = '\\d{2,15}(?:[ -]\\d{1,4}(?!\\d)){0,4}';
const ID = labelled(ID_LABEL, `(?:[:：#]|is)? ?(?=(?:\\d[ -]?){9})(${GROUPED_DIGITS})`);
const PASSCODE = labelled(
    PASSCODE_LABEL,
    '(?:[:：=] ?|(?:is |\\b)(?=\\S*\\d))([!-~]{3,40})(?![^\\s（])(.{0,40})',
);
const PHONE_CODE = labelled(PHONE_CODE_LABEL, `[:：] ?(${GROUPED_DIGITS})`);

/** In any language: a few words, a colon, and a long number or one word. */
const ANY_ID = /^[^:：\d]{2,40}[:：] ?(\d{3}(?: ?\d){6,12}) ?(#?)$/;
const ANY_PASSCODE = /^[^:：\d]{2,30}[:：] ?([!-.0-~]{4,20})$/;

// Far cheaper than the labels, and few lines pass them.
const LONG_NUMBER = /\d(?:[ -]?\d){3}/;
const idIn = (text: string) => (LONG_NUMBER.test(text) ? ID.exec(text)?.[1] : undefined);
const phoneCodeIn = (text: string) => (LONG_NUMBER.test(text) ? PHONE_CODE.exec(text)?.[1] : undefined);

/** A long number under any label, which may as well be an order's. Only its digits. */
export function anyIdIn(text: string): string | null {
    const id = ANY_ID.exec(text)?.[1];
    return id ? digitsOf(id) : null;
}

export const holdsCredential = (text: string): boolean =>
    !!(idIn(text) || phoneCodeIn(text) || passcodeIn(text) || ANY_ID.exec(text)?.[2]);

export const followsId = (text: string, above: string): boolean =>
    ANY_PASSCODE.test(text) && ANY_ID.test(above) && !ID.test(above);

function passcodeIn(text: string): { passcode: string; after: string } | null {
    const [, word, after] = PASSCODE.exec(text) ?? [];
    // "Password: ask the front desk" gives none.
    if (!word || word.includes('://') || (/^[A-Z]?[a-z]+$/.test(word) && /^ [a-z]/i.test(after))) return null;
    const closesSentence = text.includes('(') ? /[.,;)]+$/ : /[.,;]$/;
    return { passcode: /\d[.,;)]+$|[,;)]$/.test(word) ? word.replace(closesSentence, '') : word, after };
}

/** What the lines say about getting into a call, first mention first. An id in the link settles which id is meant. */
export function credentialsIn(lines: Line[], linkedId: string | null): Credentials {
    const found: Credentials = { id: null, passcode: null, phonePasscode: null, phoneCode: null };
    const texts = lines.filter(({ words, isNumber }) => words && !isNumber).map(({ words }) => words);
    texts.forEach((line, index) => {
        // Tables put a value under its label.
        const text = /[:：]$/.test(line) ? `${line} ${texts[index + 1] ?? ''}` : line;
        const [, anyId, closer] = ANY_ID.exec(text) ?? [];
        const phoneCode = phoneCodeIn(text) ?? (closer ? anyId : null);
        if (phoneCode) found.phoneCode ??= codeOf(`${phoneCode}#`);

        const isUnknownId = anyId && !phoneCode && (linkedId || followsId(texts[index + 1] ?? '', text));
        const id = idIn(text) ?? (isUnknownId ? anyId : null);
        if (id && !closer && (!linkedId || digitsOf(id) === linkedId)) found.id ??= id;

        const named = passcodeIn(text);
        const isBelowId =
            found.id && texts[index - 1]?.endsWith(found.id) && followsId(text, texts[index - 1]);
        const passcode = named?.passcode ?? (isBelowId ? ANY_PASSCODE.exec(text)![1] : null);
        found.passcode ??= passcode;
        found.phonePasscode ??=
            /^\d+$/.exec(passcode ?? '')?.[0] ??
            /^ ?[(（]\D{0,20}(\d{4,})/.exec(named?.after ?? '')?.[1] ??
            null;
    });
    return found;
}
