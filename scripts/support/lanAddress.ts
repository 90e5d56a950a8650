import type { networkInterfaces } from 'node:os'
import { StartError } from '../../server/src/runtime/startError'

/** Private ranges, likeliest Wi-Fi first: VPNs favour 10.x, and containers 172.x. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]

/** This computer's address on the local network. Never a public one. */
export function lanAddress(
  interfaces: ReturnType<typeof networkInterfaces>,
): string {
  const addresses = Object.values(interfaces).flatMap(
    (list) => list?.map(({ address }) => address) ?? [],
  )
  const [best] = PRIVATE_RANGES.flatMap((range) =>
    addresses.filter((address) => range.test(address)),
  )
  if (best) return best
  throw new StartError(
    "No local network found: join the phone's Wi-Fi, or set PHONE_HOST to this computer's address",
  )
}
