import { findLanAddress } from './lanAddress';

const loopback = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];

it('skips loopback, container bridges and IPv6', () => {
  const address = findLanAddress({
    lo: loopback,
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    en0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.168.1.20', family: 'IPv4', internal: false },
    ],
  });

  expect(address).toBe('192.168.1.20');
});

it('throws when the machine has no external address', () => {
  expect(() => findLanAddress({ lo: loopback })).toThrow('--lan requires');
});
