import type { NetworkInterfaceInfo } from 'node:os'
import { expect, it } from 'vitest'
import { lanAddress } from '../support/lanAddress'

const interfacesWith = (...addresses: string[]) => ({
  all: addresses.map((address) => ({ address }) as NetworkInterfaceInfo),
})

it('prefers a home network to a VPN, and a VPN to a container bridge', () => {
  const others = ['127.0.0.1', 'fe80::1', '172.17.0.1', '10.8.0.2']
  expect(lanAddress(interfacesWith(...others, '192.168.1.20'))).toBe(
    '192.168.1.20',
  )
  expect(lanAddress(interfacesWith(...others))).toBe('10.8.0.2')
})

it('never picks a public address', () => {
  expect(() =>
    lanAddress(interfacesWith('127.0.0.1', '203.0.113.7', '172.32.0.1')),
  ).toThrow('set PHONE_HOST')
})
