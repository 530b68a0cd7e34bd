// Bare groups of digits are left alone: in notes they are meeting ids, dates and sums more often than phones.
const NUMBER_FORMS = [
    /\+1(?:[ \u00a0().-]{0,2}\d){10}/,
    /\+[2-9](?:[ \u00a0().-]{0,2}\d){7,14}/,
    /(?:1[ -])?(?:\([2-9]\d\d\) ?\d{3}[ .-]|[2-9]\d\d[.-]\d{3}[.-])\d{4}/,
    /0[1-9]\d{1,3}[ -]\d{3,4}[ -]?\d{3,4}/,
    /0[1-9](?:[ .]\d\d){4}/,
];
const PAUSES = /(?:(?:,{1,8}|;)[\d*#]{1,24}){1,4}/;
const SPOKEN_CODE = /[\s\u202a-\u202c,]{0,4}(?:PIN:?|ext\.?|x)[ \u202a]{0,2}(\d[\d ]{0,20}#|\d{1,12})/;

const PHONE_NUMBER = new RegExp(
    `(^|tel: ?|[^\\w+/=.-])(${NUMBER_FORMS.map((form) => form.source).join('|')})(?!\\d|[:/]\\d)` +
        `(?:(${PAUSES.source})|${SPOKEN_CODE.source})?`,
    'gi',
);

/** A dial-in keeps its pauses and code, and a PIN or extension written after it is dialled too. */
export function findPhoneNumbers(text: string): { start: number; end: number; href: string }[] {
    return [...text.matchAll(PHONE_NUMBER)].map((match) => {
        const [whole, before, number, pauses = '', code] = match;
        const digits = number.replace('(0)', '').replace(/[^+\d]/g, '');
        return {
            start: match.index + before.length,
            end: match.index + whole.length,
            href: `tel:${digits}${code ? `,,${code}` : pauses}`,
        };
    });
}
