export const coded = (code) => Object.assign(new Error(`native failure ${code}`), { code });

/** Permission, change notices, and a count of native calls with a way to fail any one of them. */
export class FakePhone {
    permission = 'granted';
    answer = 'granted';
    calls = [];
    opened = [];
    listeners = new Set();
    /** Given a call's name and number, returns 'before' or 'after' to fail it before or after it takes effect. */
    fault = () => null;

    step(name, effect) {
        const fault = this.fault(name, this.calls.push(name));
        if (fault === 'before') throw coded('ERR_INJECTED');
        if (this.permission !== 'granted') throw coded('ERR_MISSING_PERMISSIONS');
        const result = effect();
        if (fault === 'after') throw coded('ERR_INJECTED');
        return result;
    }

    /** An asynchronous native function. */
    call(name, effect) {
        return async (...args) => this.step(name, () => effect(...args));
    }

    permissionCalls() {
        return {
            getCalendarPermissions: async () => ({ status: this.permission }),
            requestCalendarPermissions: async () => {
                if (this.permission === 'undetermined') this.permission = this.answer;
                return { status: this.permission };
            },
        };
    }

    addListener = (event, listener) => {
        if (event === 'onChange') this.listeners.add(listener);
        return { remove: () => this.listeners.delete(listener) };
    };

    notify() {
        this.listeners.forEach((listener) => listener());
    }
}

/** Both phones take dates in exactly this form. */
export function parseDate(text) {
    if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(text)) throw coded('ERR_INVALID_DATE_FORMAT');
    return Date.parse(text);
}

export const iso = (time) => new Date(time).toISOString();
export const copyOf = (data) => JSON.parse(JSON.stringify(data));
