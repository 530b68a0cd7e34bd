import { readInvitation, readWholeNotes } from '@/events/invitation/invitation';

export const invitationOf = (fields, region = 'US') =>
    readInvitation({ url: null, location: null, notes: null, ...fields }, region);

/** Notes as the card opens on them, or unfolded. */
export const notesOf = (notes, whole) => (whole ? readWholeNotes({ notes }) : invitationOf({ notes }).notes);

export const runsOf = (notes) => notes.passages.flatMap(({ runs }) => runs);

export const textOf = (notes) =>
    notes.passages.map(({ runs }) => runs.map(({ text }) => text).join('')).join('\n');

export const linksOf = (notes) => runsOf(notes).flatMap(({ text, href }) => (href ? [[text, href]] : []));
