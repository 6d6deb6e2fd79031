import { BlockList, isIP } from 'node:net';

function familyOf(address: string) {
  return isIP(address) === 6 ? 'ipv6' : 'ipv4';
}

/** A test for membership of some addresses or CIDR ranges. Throws on a malformed one. */
export function addressList(ranges: string[]): (address: string) => boolean {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = '', bits] = range.split('/');
    if (bits === undefined) list.addAddress(address, familyOf(address));
    else list.addSubnet(address, Number(bits), familyOf(address));
  }
  return (address) =>
    isIP(address) !== 0 && list.check(address, familyOf(address));
}
