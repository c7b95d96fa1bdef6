import { intlFormat } from 'date-fns/intlFormat';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { Services } from '../platform/services';

/** The time for today, the day and month for this year, and otherwise a short date. */
export function formatDate(
  timestamp: string,
  services: Pick<Services, 'getLocale' | 'getCurrentTime'>,
): string {
  const { languageTag, uses24HourClock } = services.getLocale();
  const currentTime = services.getCurrentTime();
  const formatWith = (options: Intl.DateTimeFormatOptions): string =>
    intlFormat(timestamp, options, { locale: languageTag });

  if (isSameDay(timestamp, currentTime)) {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    return formatWith({
      hour: 'numeric',
      minute: '2-digit',
      ...(uses24HourClock !== null && { hourCycle }),
    });
  }
  return isSameYear(timestamp, currentTime)
    ? formatWith({ month: 'short', day: 'numeric' })
    : formatWith({ year: '2-digit', month: 'numeric', day: 'numeric' });
}
