export const REPLY_TONES = { yes: 'success', maybe: 'warning', no: 'danger', none: 'mutedText' } as const;
