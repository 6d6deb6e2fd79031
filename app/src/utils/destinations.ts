/** A game's zone follows its user ID in brackets, as the games show it. */
export function destinationWithZone(order: {
  destination: string;
  zoneId?: string | null;
}): string {
  return order.zoneId
    ? `${order.destination} (${order.zoneId})`
    : order.destination;
}

/** "R1M / 900VA", or as much of it as is known. */
export function tariffAndPower(meter: {
  tariff: string | null;
  power: string | null;
}): string {
  return [meter.tariff, meter.power].filter(Boolean).join(' / ');
}
