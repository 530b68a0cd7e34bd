/** What expo-calendar's real JavaScript finds in place of its native modules: a way to the current fake phone. */
const device = { phone: null, zoneName: 'UTC', reads: 0 };

const forward =
    (module, name) =>
    (...args) =>
        device.phone[module][name](...args);

function sharedClass(methods) {
    class SharedObject {}
    for (const name of methods) {
        SharedObject.prototype[name] = function (...args) {
            return this.native[name](...args);
        };
    }
    return SharedObject;
}

const moduleOf = (module, names) => Object.fromEntries(names.map((name) => [name, forward(module, name)]));

const next = {
    ExpoCalendar: sharedClass(['listEvents', 'createEvent']),
    ExpoCalendarEvent: sharedClass([
        'update',
        'delete',
        'getOccurrenceSync',
        'openInCalendar',
        'getAttendees',
    ]),
    ExpoCalendarAttendee: sharedClass([]),
    ExpoCalendarReminder: sharedClass([]),
    ...moduleOf('next', ['getCalendarPermissions', 'requestCalendarPermissions', 'getDefaultCalendarSync']),
    ...moduleOf('next', ['getCalendars', 'getCalendarById', 'listEvents', 'getEventById']),
};

const legacy = moduleOf('legacy', [
    'getEventsAsync',
    'getEventByIdAsync',
    'saveEventAsync',
    'deleteEventAsync',
]);

/** An object of one of the classes above. Its properties are read afresh each time, as native ones are, and counted. */
function sharedObject(className, read, native) {
    const object = Object.assign(new next[className](), { native });
    for (const name of Object.keys(read()))
        Object.defineProperty(object, name, { get: () => (device.reads++, read()[name]) });
    return object;
}

module.exports = { device, next, legacy, sharedObject };
