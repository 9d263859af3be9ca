import type { NetworkService } from '@/device/network';

export const network: NetworkService = {
  subscribe(listener) {
    const emitState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', emitState, { signal: controller.signal });
    window.addEventListener('offline', emitState, { signal: controller.signal });
    emitState();
    return () => controller.abort();
  },
};
