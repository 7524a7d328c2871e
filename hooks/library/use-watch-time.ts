import { useScreenQuery } from '@/hooks/use-screen-query';
import { getWatchTime } from '@/services/library-api';
import type { WatchTime } from '@/types/api';

export function useWatchTime() {
  return useScreenQuery({ queryKey: ['watch-time'], queryFn: getWatchTime });
}

export function getWeekTotalSec({ days }: WatchTime): number {
  return days.reduce((totalSec, day) => totalSec + day.watchedSec, 0);
}
