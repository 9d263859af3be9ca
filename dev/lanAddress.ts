import type { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|veth|virbr|vmnet|wg)/;

/** Returns the first external IPv4 address that does not belong to a container bridge or a VPN. */
export function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('--lan requires a network interface with an external IPv4 address');
  }
  return lanInterface.address;
}
