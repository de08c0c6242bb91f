import { expect } from "vitest";
import * as deviceInvariants from "./deviceInvariants.ts";
import { EVENTS } from "./events.ts";
import { waitForIdlePhones } from "./httpFaults.ts";
import type { Origin } from "./ledger.ts";
import type { Member, Server } from "./server.ts";
import * as serverInvariants from "./serverInvariants.ts";
import {
  createSimulation,
  type Device,
  signIn,
  type Simulation,
} from "./simulationState.ts";

const EVENT_COUNT = 300;
const LONGEST_BACKOFF_MS = 600_000;

/** Runs random events with faults, then lets every user on every device sync, and checks the result. */
export async function runSimulation(server: Server, seed: number) {
  const simulation = await createSimulation(server, seed);
  const { random, devices, network, ledger, team, inspectionIds } = simulation;

  for (let count = 0; count < EVENT_COUNT; count++) {
    // Gives each edit a timestamp of its own.
    for (const { phone } of devices) phone.clock.advance(1);
    const event = random.helpers.weightedArrayElement(EVENTS);
    await event(simulation, random.helpers.arrayElement(devices));
    await waitForIdlePhones();
    for (const device of devices) {
      deviceInvariants.checkIsolation(simulation, device);
      deviceInvariants.checkLiveness(simulation, device);
    }
  }

  network.offlineDeviceIndexes.clear();
  await checkQueuesDrainOnTimers(simulation);
  await forEachUser(simulation, checkOutcomesAndClearQueue);
  await forEachUser(simulation, checkConvergence);
  serverInvariants.checkUnseenDefects(ledger);
  for (const id of inspectionIds)
    serverInvariants.checkServerState(
      ledger,
      await server.getDetail(team.head, id),
    );

  for (const { phone } of devices) await phone.services.stop();
  return ledger;
}

/** Runs before any relaunch, since a launch would restart a stalled queue. */
async function checkQueuesDrainOnTimers({ network, devices }: Simulation) {
  await network.flush();
  for (const { phone } of devices) phone.clock.advance(LONGEST_BACKOFF_MS);
  await network.flush();
  const entries = devices.flatMap(deviceInvariants.listWaitingEntries);
  expect(entries, "entries that did not drain on timers").toEqual([]);
}

async function forEachUser(
  simulation: Simulation,
  check: (
    simulation: Simulation,
    device: Device,
    user: Member,
  ) => Promise<void>,
) {
  for (const device of simulation.devices) {
    for (const user of [...device.users]) {
      await resumeSession(simulation, device, user);
      await check(simulation, device, user);
    }
  }
}

/** Relaunches the app, and signs in if the stored session is not a valid one of user. */
async function resumeSession(
  { network }: Simulation,
  device: Device,
  user: Member,
) {
  await device.phone.launch();
  await network.flush();
  const { session } = device.phone;
  if (session.status === "signedIn" && session.staff.id === user.id) return;
  await signIn(device, user);
  await network.flush();
}

async function checkOutcomesAndClearQueue(
  simulation: Simulation,
  device: Device,
  user: Member,
) {
  const { ledger, network } = simulation;
  const { phone } = device;
  const waitingEntries = deviceInvariants.listWaitingEntries(device);
  expect(waitingEntries, "entries that did not drain").toEqual([]);

  const isOwn = ({ deviceIndex, staffId }: Origin) =>
    deviceIndex === device.index && staffId === user.id;
  for (const edit of ledger.edits.filter(isOwn)) {
    if (edit.isSaved) deviceInvariants.checkEditOutcome(ledger, device, edit);
  }
  for (const photo of ledger.photos.filter(isOwn))
    await deviceInvariants.checkPhotoOutcome(simulation, device, photo);

  // Discarding can release a completion, which may be rejected in turn.
  for (let round = 0; round < 3; round++) {
    for (const entry of phone.queue.filter(({ canDiscard }) => canDiscard))
      await phone.workspace.discardQueueEntry(entry);
    await network.flush();
  }
  expect(phone.queue, "queue after discarding").toEqual([]);
}

async function checkConvergence(
  { server, network, team, inspectionIds }: Simulation,
  { phone }: Device,
  user: Member,
) {
  for (const id of inspectionIds) {
    const detail = await server.getDetail(team.head, id);
    const isAssignee = detail.inspectorId === user.id;
    if (!isAssignee && user.role !== "head") continue;

    // Only the user's open inspections are refreshed without being opened.
    if (!isAssignee || detail.status === "completed") {
      void phone.workspace.loadInspection(id);
      await network.flush();
    }
    serverInvariants.checkViewMatchesServer(phone.state.viewsById[id]!, detail);
  }
}
