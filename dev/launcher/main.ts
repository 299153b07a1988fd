import { MINUTE } from '../../src/domain/limits';
import { APP_URL, PORTS } from '../addresses';
import { startCustomerPhone } from '../customer/phone';
import demo from '../demo.json';
import { seedDemo } from '../seed/seed';
import { customerRoutes } from '../server/customerRoutes';
import { startPanelServer } from '../server/panelServer';
import { EMULATOR_PORTS, runSweep, startEmulators } from './emulators';
import { startMetro } from './expo';
import { requireSipPorts, SIP_PROGRAMS, startPbx } from './pbx';
import { findProgram, requireFreePorts, requirePrograms, runCommand } from './programs';

function printWelcome() {
  console.log(`\nHailwell is at ${APP_URL}\n`);
  for (const { id, agents } of demo.workspaces) {
    for (const { email, password, extension, isSupervisor } of agents) {
      const role = isSupervisor ? 'supervisor' : 'agent';
      console.log(
        `  workspace ${id.padEnd(9)} e-mail ${email.padEnd(20)} password ${password}  (${role}, extension ${extension})`,
      );
    }
  }
  console.log(
    '\nA wide window adds a panel for playing the customer. Logs are in build/logs. Ctrl-C stops everything.',
  );
}

runCommand(async () => {
  requirePrograms('firebase', 'java');
  const missing = SIP_PROGRAMS.filter((name) => !findProgram(name));
  const withCalls = missing.length === 0;
  await requireFreePorts([PORTS.app, PORTS.panel, ...EMULATOR_PORTS]);
  if (withCalls) await requireSipPorts();
  else console.log(`Calls are off, because this is not installed: ${missing.join(', ')}`);

  console.log('Starting…');
  const [firebase, metro, pbx, phone] = await Promise.all([
    startEmulators(),
    startMetro(),
    withCalls ? startPbx() : undefined,
    withCalls ? startCustomerPhone() : undefined,
  ]);
  await startPanelServer(customerRoutes(phone));
  await seedDemo();
  setInterval(() => runSweep().catch(() => {}), MINUTE);
  printWelcome();

  await Promise.race(
    [firebase, metro, ...(pbx ? [pbx.kamailio, pbx.rtpengine] : [])].map((program) => program.crashed()),
  );
});
