import { readFileSync } from 'node:fs';
import { getDistanceKm } from '../src/modules/geo/distance.js';
import { resolveAddress } from '../src/modules/geo/resolve-address.js';

const MAX_ERROR_KM = 15;

const [samplePath] = process.argv.slice(2);
if (!samplePath) throw new Error('pass the path of a file with "address<TAB>lat<TAB>lng" lines');

const lines = readFileSync(samplePath, 'utf8').trimEnd().split('\n');
const startTimeMs = performance.now();
const errorsKm = lines.map((line) => {
  const [address = '', lat, lng] = line.split('\t');
  const town = resolveAddress(address)?.town;
  return town ? getDistanceKm(town, { lat: Number(lat), lng: Number(lng) }) : Infinity;
});
const meanDurationMs = (performance.now() - startTimeMs) / lines.length;

function formatShare(predicate: (errorKm: number) => boolean): string {
  return `${((100 * errorsKm.filter(predicate).length) / lines.length).toFixed(1)}%`;
}

console.table({
  addressCount: lines.length,
  withinMaxError: formatShare((errorKm) => errorKm <= MAX_ERROR_KM),
  notFound: formatShare((errorKm) => errorKm === Infinity),
  meanDurationMs: meanDurationMs.toFixed(2),
});
