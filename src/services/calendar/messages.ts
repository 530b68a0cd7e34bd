export const messages = {
    noAccess: 'Calendar access is off. Allow it in Settings, then try again.',
    noCalendar: 'That calendar is read-only or was removed. Choose another one.',
    readOnly: 'This calendar is read-only.',
    gone: 'This event was moved or removed elsewhere. Open it again from the timeline.',
    ruleNeedsFollowing: 'To change the repeat, choose "This and following".',
    seriesCannotMove: 'A repeating event cannot move to another calendar.',
    customRepeat: 'This event has a custom repeat that only your calendar app can change safely.',
    notSaved: 'The calendar did not accept the change. Try again, or make it in your calendar app.',
    notDeleted: 'The calendar did not delete the event. Try again, or delete it in your calendar app.',
    partlySaved: 'Only part of the change was saved. Open the event again from the timeline to check it.',
    notOpened: 'Your calendar app could not be opened.',
    noBridge: 'This build of the app can only add single events. Use your calendar app for this.',
    guests: 'This change would drop the guests of the event. Make it in your calendar app.',
    changedByItself:
        'This event was changed by itself, so only your calendar app can change the ones after it.',
    otherZone:
        'This repeat counts its weekdays in another time zone, so only your calendar app can change it safely.',
    skippedHour: 'The clocks go forward at this event. To change the ones after it, edit the next one.',
    notRead: 'The calendar could not be read. Try again.',
} as const;
