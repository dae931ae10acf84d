export type DistanceUnit = 'mi' | 'km';

const METRES: Record<DistanceUnit, number> = { mi: 1_609.344, km: 1_000 };

/** What the region's road signs use. */
export function distanceUnitOf(locale: string): DistanceUnit {
  return /^en$|-(?:US|GB|PR|GU|VI|LR|MM)\b/.test(locale) ? 'mi' : 'km';
}

export function toMetres(distance: number, unit: DistanceUnit): number {
  return Math.round(distance * METRES[unit]);
}

/** To two decimals, so what was typed comes back as it was. */
export function fromMetres(metres: number, unit: DistanceUnit): number {
  return Math.round((metres / METRES[unit]) * 100) / 100;
}
