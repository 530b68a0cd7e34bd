export const messages = {
    noAccess: 'Calendar access is off. Allow it in Settings, then try again.',
    noCalendar: 'That calendar is read-only or was removed. Choose another one.',
    readOnly: 'This calendar is read-only.',
    gone: 'This event was moved or removed elsewhere. Open it again from the timeline.',
    ruleNeedsFollowing: 'To change the repeat, choose "This and following".',
    seriesCannotMove: 'A repeating event cannot move to another calendar.',
    customRepeat: 'This event has a custom repeat that only your calendar app can change safely.',
    notRead: 'The calendar could not be read. Try again.',
} as const;
