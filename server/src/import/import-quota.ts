import {sumBy} from 'es-toolkit';

import {MINUTE_MS} from '../common/durations.js';

/** Leaves a third of Gmail's 6,000 units a minute to sorting and reading. */
const MAX_UNITS_PER_WINDOW = 4000;
const WINDOW_MS = MINUTE_MS;

/** Units spent by calls that had all ended by `endedAtMs`. */
export interface QuotaCharge {
  units: number;
  endedAtMs: number;
}

function getActiveCharges(
  charges: QuotaCharge[],
  timeMs: number,
): QuotaCharge[] {
  return charges.filter(({endedAtMs}) => endedAtMs + WINDOW_MS > timeMs);
}

export function appendCharge(
  charges: QuotaCharge[],
  units: number,
  now: Date,
): QuotaCharge[] {
  return [
    ...getActiveCharges(charges, now.getTime()),
    {units, endedAtMs: now.getTime()},
  ];
}

/** Returns the first time, from `now`, at which `units` more fit in every 60 s window. */
export function computeQuotaAvailableAt(
  charges: QuotaCharge[],
  units: number,
  now: Date,
): Date {
  const activeCharges = getActiveCharges(charges, now.getTime());
  let excessUnits =
    sumBy(activeCharges, charge => charge.units) + units - MAX_UNITS_PER_WINDOW;
  let availableAt = now;
  for (const charge of activeCharges) {
    if (excessUnits <= 0) {
      break;
    }
    excessUnits -= charge.units;
    availableAt = new Date(charge.endedAtMs + WINDOW_MS);
  }
  return availableAt;
}
