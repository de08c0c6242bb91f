import { reassignInspection } from "@novosel/api/admin/inspections/inspectionOperations";
import { revokeRefreshTokens } from "@novosel/api/admin/staff/staffAccounts";
import {
  EditRefusedError,
  StorageFullError,
} from "@novosel/mobile/offline/errors";
import { waitForIdlePhones } from "./httpFaults.ts";
import {
  type Device,
  getSignedInStaffId,
  signIn,
  type Simulation,
} from "./simulationState.ts";
import * as actions from "./userActions.ts";

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

type Event = (simulation: Simulation, device: Device) => unknown;

const USER_ACTIONS = [
  { weight: 8, value: actions.changeItem },
  { weight: 4, value: actions.startNewRemark },
  { weight: 8, value: actions.startRemarkEdit },
  { weight: 2, value: actions.continueDraft },
  { weight: 1, value: actions.deleteRemark },
  { weight: 1, value: actions.removePhoto },
  { weight: 2, value: actions.completeInspection },
  { weight: 3, value: actions.retryEntry },
  { weight: 1, value: actions.discardEntry },
  { weight: 2, value: actions.openInspection },
];

export const EVENTS: { weight: number; value: Event }[] = [
  { weight: 240, value: ({ network }) => network.moveMessage() },
  { weight: 80, value: performUserAction },
  { weight: 5, value: killDuringUserAction },
  { weight: 3, value: performUserActionOnFullStorage },
  { weight: 2, value: refreshTokensOnLockedKeychain },
  { weight: 12, value: advanceTime },
  { weight: 6, value: toggleConnection },
  { weight: 2, value: skewClock },
  { weight: 2, value: switchUser },
  { weight: 2, value: reassignRandomInspection },
  { weight: 3, value: ({ server }) => server.expireAccessTokens() },
  { weight: 0.7, value: revokeSessions },
  { weight: 0.3, value: restartServer },
];

async function performUserAction(simulation: Simulation, device: Device) {
  const { random } = simulation;
  const staffId = getSignedInStaffId(device);
  if (staffId === null) return switchUser(simulation, device);
  await performActionAs(simulation, device, staffId);
  if (random.datatype.boolean(0.1)) device.phone.services.notifyForeground();
}

async function performActionAs(
  simulation: Simulation,
  device: Device,
  staffId: string,
) {
  const { random, inspectionIds } = simulation;
  // Most actions go to one inspection, so that devices conflict.
  const inspectionId = random.helpers.arrayElement([
    ...inspectionIds,
    inspectionIds[0]!,
    inspectionIds[0]!,
  ]);
  const view = device.phone.state.viewsById[inspectionId];
  if (!view) return void device.phone.workspace.loadInspection(inspectionId);

  const action = random.helpers.weightedArrayElement(USER_ACTIONS);
  try {
    await action({ ...simulation, device, staffId, view });
  } catch (error) {
    const isShownToUser =
      error instanceof EditRefusedError || error instanceof StorageFullError;
    if (!isShownToUser) throw error;
  }
}

/** Kills the app a random number of microtasks into an action, between any two of its writes. */
async function killDuringUserAction(simulation: Simulation, device: Device) {
  const staffId = getSignedInStaffId(device);
  const microtaskCount = simulation.random.number.int(150);
  if (staffId !== null) void performActionAs(simulation, device, staffId);
  for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  device.phone.kill();
  await waitForIdlePhones();
  await device.phone.launch();
}

async function performUserActionOnFullStorage(
  simulation: Simulation,
  device: Device,
) {
  const { storage } = device.phone;
  const { maxTotalBytes } = storage;
  const staffId = getSignedInStaffId(device);
  storage.maxTotalBytes = 0;
  if (staffId !== null) await performActionAs(simulation, device, staffId);
  await moveMessages(simulation, 4);
  storage.maxTotalBytes = maxTotalBytes;
}

async function refreshTokensOnLockedKeychain(
  simulation: Simulation,
  { phone }: Device,
) {
  phone.tokenStorage.isLocked = true;
  simulation.server.expireAccessTokens();
  if (simulation.random.datatype.boolean()) await phone.launch();
  else phone.services.notifyForeground();
  await waitForIdlePhones();
  await moveMessages(simulation, 12);
  phone.tokenStorage.isLocked = false;
}

async function moveMessages({ network }: Simulation, messageCount: number) {
  for (let count = 0; count < messageCount; count++)
    await network.moveMessage();
}

function advanceTime({ random, devices }: Simulation) {
  const durationMs = random.helpers.arrayElement([5_000, 30_000, 600_000]);
  for (const { phone } of devices) phone.clock.advance(durationMs);
}

function toggleConnection({ network }: Simulation, { index, phone }: Device) {
  if (network.offlineDeviceIndexes.delete(index))
    return phone.services.notifyReconnect();
  network.offlineDeviceIndexes.add(index);
  phone.services.notifyDisconnect();
}

function skewClock({ random }: Simulation, { phone }: Device) {
  phone.clock.skewMs = random.helpers.arrayElement([-YEAR_MS, 0, YEAR_MS]);
}

function pickMember({ random, team }: Simulation) {
  const { inspector, colleague, head } = team;
  return random.helpers.arrayElement([inspector, inspector, colleague, head]);
}

function switchUser(simulation: Simulation, device: Device) {
  return signIn(device, pickMember(simulation));
}

async function reassignRandomInspection(simulation: Simulation) {
  const { server, random, team, inspectionIds } = simulation;
  const inspectionId = random.helpers.arrayElement(inspectionIds);
  const { email } = pickMember(simulation);
  const { status } = await server.getDetail(team.head, inspectionId);
  if (status !== "completed")
    await reassignInspection(server.database, inspectionId, email);
}

async function revokeSessions(simulation: Simulation) {
  const { server } = simulation;
  await revokeRefreshTokens(server.database, pickMember(simulation).id);
  server.expireAccessTokens();
}

async function restartServer({ network, server }: Simulation) {
  network.dropAllMessages();
  await server.restart();
}
