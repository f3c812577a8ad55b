import { createContext, Script } from 'node:vm';
import type { RRule } from 'node-ical';

export const MAX_DATES_IN_SERIES = 2000;
const MAX_TIMES_PER_DAY = 4;
export const EXPANSION_TIMEOUT_MS = 2000;

/** The expansion hit `EXPANSION_TIMEOUT_MS` or the library's iteration limit. */
export class UnboundedRuleError extends Error {
  override name = 'UnboundedRuleError';
}

const invocation = new Script('expand()');
const invocationContext = createContext();

/**
 * For a rule that never matches, such as `FREQ=YEARLY;BYDAY=MO;BYSETPOS=366`, the library ignores the end of
 * the range and blocks the event loop for minutes. Only `node:vm` can interrupt synchronous code.
 */
function expandWithTimeout(expand: () => Date[]): Date[] {
  try {
    invocationContext.expand = expand;
    return invocation.runInContext(invocationContext, { timeout: EXPANSION_TIMEOUT_MS }) as Date[];
  } catch (cause) {
    throw new UnboundedRuleError("Its repeat rule (RRULE) can't be worked out. It may match no date.", {
      cause,
    });
  }
}

/**
 * Adds the day that RFC 5545 takes from DTSTART to a monthly or yearly RRULE in `lines`. Without it, the
 * library clamps the 31st to 28 February and stays on the 28th.
 */
export function addImpliedRuleDay(lines: string[]): string[] {
  const start = lines.find((line) => /^DTSTART[;:]/.test(line)) ?? '';
  const [, month, day] = /:\d{4}(\d\d)(\d\d)[^:]*$/.exec(start) ?? [];
  return lines.map((line) => {
    if (!day || !/^RRULE.*FREQ=(MONTHLY|YEARLY)/i.test(line) || /BY(\w*DAY|WEEKNO)=/i.test(line)) return line;
    const needsMonth = /FREQ=YEARLY/i.test(line) && !/BYMONTH=/i.test(line);
    return `${line.replace(/;$/, '')};BYMONTHDAY=${Number(day)}${needsMonth ? `;BYMONTH=${Number(month)}` : ''}`;
  });
}

/** The dates of `rule` from `from` to `to`, inclusive. Throws an error that names the limit that `rule` exceeds. */
export function expandRule(rule: RRule, from: Date, to: Date): Date[] {
  const { freq, count, byHour, byMinute, bySecond } = rule.options;
  const timesPerDay = [byHour, byMinute, bySecond].reduce<number>(
    (product, list) => product * (Array.isArray(list) ? list.length : 1),
    1,
  );
  if (!/^(DAILY|WEEKLY|MONTHLY|YEARLY)$/.test(String(freq)) || timesPerDay > MAX_TIMES_PER_DAY)
    throw new Error(
      `It must repeat daily, weekly, monthly or yearly, at most ${MAX_TIMES_PER_DAY} times a day.`,
    );

  const limitMessage = `It repeats more than ${MAX_DATES_IN_SERIES} times.`;
  if (Number(count) > MAX_DATES_IN_SERIES) throw new Error(limitMessage);
  const dates = expandWithTimeout(() => rule.between(from, to, true));
  if (dates.length > MAX_DATES_IN_SERIES) throw new Error(limitMessage);
  return dates;
}
