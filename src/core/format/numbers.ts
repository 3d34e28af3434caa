const INTEGER_FORMAT = new Intl.NumberFormat('en-US');
const KM_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function formatKm(distanceKm: number): string {
  return KM_FORMAT.format(distanceKm);
}
