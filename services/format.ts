import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { getLanguage, i18n } from '@/locales';

const DATE_LOCALES = { en: enUS, ja };
const MINUTE_MS = 60_000;
const NO_BREAK_SPACE = '\u00a0';

/** "3,108", "12.4K", "1.2万". */
export function formatCount(count: number): string {
  return i18n.t('common.count', { count });
}

/** "1:04". */
export function formatTimecode(durationSec: number): string {
  const totalSeconds = Math.floor(durationSec);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "45 s", "14 min", "2 h 14 min". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  if (seconds < 60) return i18n.t('common.duration.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours === 0
    ? i18n.t('common.duration.minutes', { minutes })
    : i18n.t('common.duration.hours', { hours, minutes });
}

/** "64%" for 0.64, and a dash for a ratio that has no data. */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? '–' : `${Math.round(ratio * 100)}%`;
}

/** "3 hours ago". */
export function formatRelativeTime(pastTimestamp: string): string {
  if (Date.now() - Date.parse(pastTimestamp) < MINUTE_MS) return i18n.t('common.justNow');
  return formatDistanceToNowStrict(pastTimestamp, {
    addSuffix: true,
    locale: DATE_LOCALES[getLanguage()],
  });
}

/** "Fri, Jan 15, 6:00 PM", in the device's time zone. */
export function formatDateTime(timestamp: string | Date): string {
  const text = new Date(timestamp).toLocaleString(getLanguage(), {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return text.replace(/ (?=[AP]M$)/, NO_BREAK_SPACE);
}
