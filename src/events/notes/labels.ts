import type { Run } from '@/types/Invitation';
import { safeLink, webAddressOf, writtenLink } from '../invitation/links';
import { digitsOf } from '../invitation/phoneNumbers';
import { unwrapped } from '../invitation/wrappers';
import { shortened } from '../words/text';

/** A run whose text may not become a link by itself. */
export type LabelledRun = Run & { isInert?: true };

const UNSEEN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const withoutUnseen = (text: string): string => text.replace(UNSEEN, '');

const NEIGHBOUR_READ = 40;
const SHOWN_TARGET_LENGTH = 80;
const OTHER_DOT = /[\u2024\uff0e]|[\u3002\uff61](?=[a-z])|[\u200c\u200d]/g;
const HOST_LIKE = /[^\s.]\.[a-z\u00c0-\u058f]{2}|:\/\/|\d\.\d+\.\d+\.\d/i;
const FILE_NAME = /^[^/@]*\.(?:pdf|docx?|xlsx?|pptx?|txt|csv|md|js|png|jpe?g|ics|mp4|key|html?)$/i;
const NUMBER_LIKE = /\+?\d(?:[ \u00a0().-]{0,2}\d){6,}/;

const plainAddress = (address: string) =>
    address.toLowerCase().replace(/^(?:https?:\/\/|mailto:)?(?:www\.)?|[/.,;:!?)\]"'…>]{1,8}$/g, '');

function namesAddress(word: string, target: string): boolean {
    const [claimed, real] = [plainAddress(word), plainAddress(target)];
    if (target.startsWith('mailto:')) return claimed === real.split('?', 1)[0] || claimed === real;
    const host = webAddressOf(`https://${claimed}`)?.host;
    return host === webAddressOf(`https://${real}`)?.host && host !== undefined && real.startsWith(claimed);
}

function namesNumber(written: string, target: string): boolean {
    // A meeting's id may label its link.
    if (!target.startsWith('tel:')) return !written.startsWith('+') && target.includes(digitsOf(written));
    const claimed = digitsOf(written.replace('(0)', ''));
    const real = digitsOf(target.split(/[,;]/, 1)[0]);
    if (written.startsWith('+')) return real === claimed;
    // A national form may leave out the country, which has up to three digits.
    const national = claimed.replace(/^0+/, '');
    return real.endsWith(national) && real.length - national.length <= 3;
}

/** Null if the label does not read as an address or a number. */
function isHonest(label: string, target: string): boolean | null {
    const text = withoutUnseen(label).replace(OTHER_DOT, (dot) => (dot < '\u2020' ? '' : '.'));
    const addresses = text
        .split(/[\s(<["']+/)
        .filter((word) => HOST_LIKE.test(word) && !FILE_NAME.test(word) && !/^[\d.]{12}$/.test(word));
    if (addresses.length > 0) return addresses.every((word) => namesAddress(word, target));
    const number = NUMBER_LIKE.exec(text.replace(/\b\d{4}-\d\d-\d\d\b/g, ''))?.[0];
    return number ? namesNumber(number, target) : null;
}

/** A link may cover only a part of what reads as an address. */
function withNeighbours(text: string, before = '', after = ''): string {
    const start = /[\w.:/@-]*$/.exec(before.slice(-NEIGHBOUR_READ))![0];
    return start + text + /^[\w.:/@-]*/.exec(after.slice(0, NEIGHBOUR_READ))![0];
}

function checked(label: Run[], href: string, before?: Run, after?: Run): LabelledRun[] {
    const target = unwrapped(href);
    const text = label.map((run) => run.text).join('');
    const honest =
        isHonest(text, target) ?? isHonest(withNeighbours(text, before?.text, after?.text), target);
    if (honest === null) return label;
    // What opens is what was checked, whatever a wrapper would make of it.
    const opened = safeLink(target) ?? href;
    if (honest) return label.map((run) => ({ ...run, href: opened }));
    const address = webAddressOf(opened);
    const shown = address
        ? address.host + shortened(address.path, SHOWN_TARGET_LENGTH)
        : shortened(writtenLink(opened), SHOWN_TARGET_LENGTH);
    return [
        ...label.map((run) => ({ ...run, href: null, isInert: true as const })),
        { text: ' (', bold: false, href: null },
        { text: shown, bold: false, href: opened },
        { text: ')', bold: false, href: null },
    ];
}

/** A label that reads as another target stops being a link, and the real target is written after it. */
export function withHonestLabels(runs: Run[]): LabelledRun[] {
    const result: LabelledRun[] = [];
    // Links that touch read as one label, however the markup splits them.
    for (let start = 0, end = 1; start < runs.length; start = end++) {
        if (!runs[start].href) {
            result.push(runs[start]);
            continue;
        }
        while (runs[end]?.href) end++;
        const label = runs.slice(start, end);
        const href = runs[start].href!;
        result.push(
            ...checked(
                label.map((run) => ({ ...run, href })),
                href,
                runs[start - 1],
                runs[end],
            ),
        );
    }
    return result;
}
