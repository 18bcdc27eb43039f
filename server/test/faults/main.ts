import { parseArgs } from 'node:util';
import { runFaultInjection } from './fault-injection.js';

const { values } = parseArgs({
  options: { count: { type: 'string', default: '60' }, seed: { type: 'string', default: '1' } },
});
const report = await runFaultInjection({
  faultCount: Number(values.count),
  seed: Number(values.seed),
});
console.log(report);
process.exitCode = report.failures.length > 0 ? 1 : 0;
