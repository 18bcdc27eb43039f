import { readDevConfig } from '../../dev/config.js';
import { startDevServer } from '../../dev/dev-server.js';
import { createStandIns } from '../../dev/stand-ins.js';

async function callGateway(method: string, ...parameters: unknown[]) {
  const response = await fetch(`${process.env.GATEWAY_URL}/${method}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  if (!response.ok) throw new Error(`the gateway answered ${response.status}`);
  return (await response.json()).result;
}

// The payment fake runs in the parent process, so its charges outlive a killed instance.
const standIns = await createStandIns();
Object.assign(standIns.paymentGateway, {
  charge: callGateway.bind(null, 'charge'),
  findCharge: callGateway.bind(null, 'findCharge'),
  refundCharge: callGateway.bind(null, 'refundCharge'),
});

const server = await startDevServer(readDevConfig(process.env), standIns, { runsJobs: true });
process.on('disconnect', () => process.exit());
process.send?.(server.port);
