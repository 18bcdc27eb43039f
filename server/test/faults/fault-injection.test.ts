import { expect, it } from 'vitest';
import { runFaultInjection } from './fault-injection.js';

it('loses and repeats nothing under faults', { timeout: 400_000 }, async () => {
  const report = await runFaultInjection({ faultCount: 6, seed: 1 });

  expect(report.failures).toEqual([]);
  expect(report.retryCount).toBeGreaterThan(0);
});
