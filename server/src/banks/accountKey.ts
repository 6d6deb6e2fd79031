/** An account's number as it is compared. Spreadsheets drop leading zeros. */
export function accountKey(number: string): string {
  return number.replace(/\D/g, '').replace(/^0+/, '');
}
