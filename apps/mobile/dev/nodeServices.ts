import { randomUUID } from 'node:crypto';

import type { Services } from '../src/services/services';
import type { SqlDatabase } from '../src/services/sqlDatabase';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeClock, type FakeClock } from './fakes/fakeClock';
import { createFakeSystemUi, type FakeSystemUi } from './fakes/fakeSystemUi';
import { createNodeSqlDatabase } from './fakes/nodeSqlDatabase';
import { createSimulatedServices, type SimulatedServices } from './simulatedServices';

interface NodeStandIns extends SimulatedServices {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  systemUi: FakeSystemUi;
  sqlDatabase: SqlDatabase;
  reportedErrors: { operation: string; error: unknown }[];
}

export type NodeServices = Services & NodeStandIns;

/** Creates every service for a run without a phone. Passing the `sqlDatabase` of an earlier run is a restart. */
export function createNodeServices({
  sqlDatabase = createNodeSqlDatabase(),
  clock = createFakeClock(),
}: Partial<Pick<NodeStandIns, 'sqlDatabase' | 'clock'>> = {}): NodeServices {
  const reportedErrors: NodeStandIns['reportedErrors'] = [];
  return {
    ...createSimulatedServices(clock.hardwareClock),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    createUuid: () => randomUUID(),
    openSqlDatabase: () => Promise.resolve(sqlDatabase),
    reportError: (operation, error) => reportedErrors.push({ operation, error }),
    reportedErrors,
    RouteMap: () => null,
    sqlDatabase,
    systemUi: createFakeSystemUi(),
  };
}
