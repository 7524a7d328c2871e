import type { Connectivity } from '@/types/native-modules';

const EVENT_NAMES = ['online', 'offline', 'refresh-connectivity'];

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener({ isOnline: navigator.onLine, isCellular: false });
    const controller = new AbortController();
    for (const name of EVENT_NAMES)
      window.addEventListener(name, reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
  refresh: () => window.dispatchEvent(new Event('refresh-connectivity')),
};
