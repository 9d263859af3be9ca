import type { DeviceSession } from '@/api/generated';

export function buildDeviceSession(overrides: Partial<DeviceSession> = {}): DeviceSession {
  return {
    id: '01900000-0000-7000-8000-0000000000d1',
    deviceName: 'Pixel 8',
    isCurrent: false,
    createdAt: '2026-12-02T08:00:00Z',
    lastUsedAt: '2026-12-20T08:00:00Z',
    ...overrides,
  };
}
