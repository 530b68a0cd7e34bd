import { createZone } from '@/events/time/zone';
import { DAY } from '@/Limits';

const CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const zones = new Map();

export function zoneNamed(name) {
    if (!zones.has(name)) zones.set(name, createZone(name));
    return zones.get(name);
}

export const stamp = (time) => new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');

export function timeOfStamp(text, zoneName = 'UTC') {
    const wall = Date.parse(
        `${text}T000000`.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d).*/, '$1-$2-$3T$4:$5:$6Z'),
    );
    return text.endsWith('Z') ? wall : zoneNamed(zoneName).fromWall(wall);
}

const parseRule = (rule) =>
    Object.fromEntries(
        rule
            .split(';')
            .filter(Boolean)
            .map((part) => part.split('=')),
    );

function matches(rule, first, day) {
    const days = (day - first) / DAY;
    const months =
        (day.getUTCFullYear() - first.getUTCFullYear()) * 12 + day.getUTCMonth() - first.getUTCMonth();
    const periods = {
        DAILY: days,
        WEEKLY: Math.floor((days + ((first.getUTCDay() + 7 - CODES.indexOf(rule.WKST ?? 'MO')) % 7)) / 7),
        MONTHLY: months,
        YEARLY: day.getUTCFullYear() - first.getUTCFullYear(),
    };
    if (periods[rule.FREQ] % Number(rule.INTERVAL ?? 1) !== 0) return false;
    if (rule.FREQ === 'YEARLY' && day.getUTCMonth() + 1 !== Number(rule.BYMONTH ?? first.getUTCMonth() + 1)) {
        return false;
    }
    if (rule.BYDAY) {
        const code = CODES[day.getUTCDay()];
        const monthLength = new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0)).getUTCDate();
        const weeks = [Math.ceil(day.getUTCDate() / 7), -Math.ceil((monthLength - day.getUTCDate() + 1) / 7)];
        return rule.BYDAY.split(',').some((name) =>
            [code, ...weeks.map((week) => week + code)].includes(name),
        );
    }
    if (rule.FREQ === 'WEEKLY') return day.getUTCDay() === first.getUTCDay();
    return rule.FREQ === 'DAILY' || day.getUTCDate() === Number(rule.BYMONTHDAY ?? first.getUTCDate());
}

/** The fakes' own expansion, day by day, so that they share no repeat logic with the app. The start always counts. */
export function expand(start, zoneName, ruleText, to) {
    const zone = zoneNamed(zoneName);
    const rule = parseRule(ruleText);
    const last = Math.min(to, rule.UNTIL ? timeOfStamp(rule.UNTIL, zoneName) : Infinity);
    const first = new Date(zone.toWall(Math.floor(start / 1000) * 1000));
    const starts = [Math.floor(start / 1000) * 1000];
    if (rule.FREQ === 'MINUTELY') {
        for (let time = starts[0] + 60_000; time <= last; time += 60_000) starts.push(time);
        return starts;
    }
    for (
        let wall = +first + DAY;
        wall <= last + DAY && starts.length < (rule.COUNT ?? Infinity);
        wall += DAY
    ) {
        if (matches(rule, first, new Date(wall)) && zone.fromWall(wall) <= last)
            starts.push(zone.fromWall(wall));
    }
    return starts.filter((time) => time <= to);
}
