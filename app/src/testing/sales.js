/** A successful sale as the API sends it. */
export function sale(changes = {}) {
  return {
    id: 'sale-1',
    userId: 'user-1',
    reference: '10000042',
    productCode: 'TSELDATA25',
    productName: 'Telkomsel Data 3 GB',
    productDescription: '',
    categoryCode: 'data',
    operator: 'Telkomsel',
    callPackage: null,
    destination: '081234567890',
    zoneId: null,
    amount: null,
    price: 25_000,
    sellPrice: 27_000,
    status: 'success',
    sn: '04250000000211122233',
    snIsRedeemable: false,
    token: null,
    meter: null,
    supplierRef: null,
    failReason: null,
    inquiryId: null,
    bill: null,
    batchId: null,
    flaggedAt: null,
    awaitsCode: false,
    correctedAt: null,
    createdAt: '2027-01-05T16:30:00.000Z',
    updatedAt: '2027-01-05T16:30:02.000Z',
    ...changes,
  };
}

export const tokenSale = (changes = {}) =>
  sale({
    productName: 'PLN 20.000',
    categoryCode: 'electricity_token',
    destination: '14000000001',
    price: 20_500,
    sellPrice: 23_000,
    sn: '0234-5678-9012-3456-7890/SITI CONTOH/R1M/900VA/14.5KWH',
    token: '02345678901234567890',
    meter: { name: 'SITI CONTOH', tariff: 'R1M', power: '900VA', kwh: 14.5 },
    ...changes,
  });

export const billSale = (changes = {}) =>
  sale({
    productName: 'PLN Pascabayar',
    categoryCode: 'bills',
    operator: 'PLN',
    destination: '530000000001',
    price: 88_450,
    sellPrice: 90_000,
    sn: '0PLN210Z88AB12',
    bill: {
      customerName: 'SITI CONTOH',
      period: '202612',
      months: 1,
      amount: 85_200,
      penalty: 5000,
      adminFee: 3250,
      total: 88_450,
      tariff: 'R1',
      power: '900',
      meterReading: '10100-10180',
      members: null,
    },
    ...changes,
  });
