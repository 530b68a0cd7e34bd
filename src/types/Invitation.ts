export interface DialIn {
    /** As people write it, without the code. */
    number: string;
    /** A `tel:` link that dials the code too. */
    href: string;
}

export interface Meeting {
    service: string;
    /** Always a web link. */
    href: string;
    id: string | null;
    passcode: string | null;
    dialIn: DialIn | null;
}

interface Named {
    name: string;
    /** A second line, or empty. */
    detail: string;
}

/** An address has directions. A bare name can only be looked up on the map, and a room goes nowhere. */
export type Place =
    | (Named & { kind: 'address' | 'name'; address: string })
    | (Named & { kind: 'room' })
    | (Named & { kind: 'link' | 'phone'; href: string });

/** A stretch of notes in one style. */
export interface Run {
    text: string;
    bold: boolean;
    href: string | null;
}

/** Lines that are read in one direction. */
export interface Passage {
    rightToLeft: boolean;
    runs: Run[];
}

export interface Notes {
    passages: Passage[];
    /** Whether this text goes on. */
    cut: boolean;
    /** Whether blocks that a provider added were left out. */
    folded: boolean;
}

export interface Invitation {
    meeting: Meeting | null;
    places: Place[];
    /** The start of what a person wrote. */
    notes: Notes;
}
