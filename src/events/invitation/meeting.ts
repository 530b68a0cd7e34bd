import type { Meeting } from '@/types/Invitation';
import type { Line } from '../notes/lines';
import { credentialsIn, type Credentials } from './credentials';
import { dialInOf } from './dialIn';
import { digitsOf } from './phoneNumbers';
import { isSameCall, type Call } from './services';

const WITH_SECRET = /[?&](?:pwd|pw|p|password|passcode)=./;
const pageOf = ({ href }: Call) => href.split('?', 1)[0];

/** The first call, a direct link before a booking page, in the form that carries its passcode. */
export function chooseCall(calls: Call[]): Call | null {
    const first = calls.find(({ isIndirect }) => !isIndirect) ?? calls[0];
    if (!first || WITH_SECRET.test(first.href)) return first ?? null;
    const isFuller = (call: Call) =>
        WITH_SECRET.test(call.href) &&
        (first.id ? call.id === first.id && isSameCall(call, first) : pageOf(call) === pageOf(first));
    return calls.find(isFuller) ?? first;
}

/** The lines below a call's link, up to another call's. Those above count too if no other call is there. */
function linesAbout(call: Call, lines: Line[]): Line[] {
    const isOther = ({ calls }: Line) => calls.length > 0 && !calls.some((one) => isSameCall(one, call));
    const at = Math.max(
        0,
        lines.findIndex(({ calls }) => calls.some((one) => isSameCall(one, call))),
    );
    const [above, below] = [lines.slice(0, at), lines.slice(at)];
    const end = below.findIndex(isOther);
    return [...(end < 0 ? below : below.slice(0, end)), ...(above.some(isOther) ? [] : above)];
}

/** A long number in the groups in which services print it. */
const grouped = (id: string) => id.replace(/^(\d{3})(\d{3,4}?)(\d{3}|\d{4})$/, '$1 $2 $3');

function phoneCodeOf(service: string, { id, phoneCode, phonePasscode }: Credentials): string | null {
    if (!id) return phoneCode;
    const dialledId = `,,${digitsOf(id)}#`;
    if (service === 'Zoom') return dialledId + (phonePasscode ? `,,,,*${phonePasscode}#` : '');
    if (service === 'Webex') return `${phoneCode ?? dialledId}${phonePasscode ?? ''}#`;
    // These two give callers a code of their own.
    return phoneCode ?? (service === 'Microsoft Teams' || service === 'Google Meet' ? null : dialledId);
}

/** `fields` are the lines of the location and of the notes. */
export function meetingOf(call: Call, fields: Line[][], folded: Set<Line>, region: string | null): Meeting {
    const lines = fields.flatMap((field) => linesAbout(call, field));
    const written = credentialsIn(lines, call.id);
    const id = written.id ?? (call.id && grouped(call.id));
    return {
        service: call.service,
        href: call.href,
        id,
        passcode: written.passcode,
        dialIn: dialInOf(lines, folded, phoneCodeOf(call.service, { ...written, id }), region),
    };
}
