/** A game's zone follows its user ID in brackets, as the games show it. */
export function destinationWithZone(order: {
  destination: string;
  zoneId?: string | null;
}): string {
  return order.zoneId
    ? `${order.destination} (${order.zoneId})`
    : order.destination;
}
