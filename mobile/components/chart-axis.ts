const AXIS_STEPS = 4;

/** Round values from zero to just above the highest bar. They are whole numbers: cents, or jobs. */
export function axisTicks(highest: number): number[] {
  const rough = Math.max(1, highest / AXIS_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const steps = Math.max(2, Math.ceil(highest / step));
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}
