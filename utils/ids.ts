import { getRandomValues } from 'expo-crypto';

/** Creates a UUIDv7 (RFC 9562). A create request that carries one is safe to retry. */
export function createId(): string {
  const bytes = new Uint8Array(16);
  getRandomValues(bytes);

  const view = new DataView(bytes.buffer);
  const timestamp = Date.now();
  view.setUint16(0, Math.floor(timestamp / 2 ** 32));
  view.setUint32(2, timestamp % 2 ** 32);
  view.setUint8(6, 0x70 | (view.getUint8(6) & 0x0f)); // version
  view.setUint8(8, 0x80 | (view.getUint8(8) & 0x3f)); // variant

  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
