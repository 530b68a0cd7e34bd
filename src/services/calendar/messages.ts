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
    movedAway:
        'This event was moved to another day, so the ones after it cannot be changed from here. Start from one of them.',
    strayBefore:
        'An earlier event of this repeat was changed by itself and would be lost. Use your calendar app.',
    link: 'This change would drop the link of the event. Make it in your calendar app.',
    call: 'This event may have a call that only your calendar app can keep. Make this change there.',
    invitation: 'Somebody else organises this event, so only its reminders can be changed here.',
    invitationSeries: 'Somebody else organises this repeat. To leave it, decline it in your calendar app.',
    invitationReminders:
        'Somebody else organises this repeat, and only your calendar app can change its reminders.',
    weekStart: 'Only your calendar app can make this change and keep the weeks of this repeat as they are.',
    zoneUnknown:
        'This build of the app cannot tell the time zone of a repeat. Use your calendar app for this.',
    datesNotSaved:
        'The calendar did not take the new dates. Open the event again from the timeline to check it.',
    readTimedOut: 'The calendar is not answering. Try again.',
    writeTimedOut:
        'The calendar is not answering. The change may still go through, so check before you try again.',
    stillBusy:
        'The calendar has not answered an earlier request yet, so nothing was changed. Try again in a moment.',
    skippedHour: 'The clocks go forward at this event. To change the ones after it, edit the next one.',
    notRead: 'The calendar could not be read. Try again.',
} as const;
