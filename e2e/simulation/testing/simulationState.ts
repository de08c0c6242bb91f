import { SimpleFaker } from "@faker-js/faker";
import type { TestPhone } from "@novosel/mobile/testing/workspace/testPhone";
import { Ledger } from "./ledger.ts";
import { Network } from "./network.ts";
import { type Member, PASSWORD, type Server } from "./server.ts";

export interface Device {
  index: number;
  phone: TestPhone;
  /** Everyone who has signed in on the device. */
  users: Set<Member>;
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Two devices of one inspector and one of the team's head, on three shared inspections. */
export async function createSimulation(server: Server, seed: number) {
  const random = new SimpleFaker();
  random.seed(seed);
  const ledger = new Ledger(server);
  const network = new Network(random, ledger.deliver);
  const team = await server.insertTeam();
  const { inspector, colleague, head } = team;

  const inspectionIds: string[] = [];
  for (const assignee of [inspector, inspector, colleague])
    inspectionIds.push(await server.assignInspection(assignee));

  const devices: Device[] = [];
  for (const [index, member] of [inspector, inspector, head].entries()) {
    const phone = await server.launchPhone(network.createAdapter(index));
    const device = { index, phone, users: new Set<Member>() };
    devices.push(device);
    await signIn(device, member);
  }
  await network.flush();

  // A remark that both of the inspector's devices have from the start, so that their edits conflict.
  const text = `First remark by ${inspector.id}`;
  await devices[0]!.phone.saveRemark(inspectionIds[0]!, { text });
  await network.flush();
  for (const { phone } of devices) {
    for (const id of inspectionIds) void phone.workspace.loadInspection(id);
  }
  await network.flush();

  return { server, random, ledger, network, team, inspectionIds, devices };
}

export async function signIn(device: Device, member: Member): Promise<void> {
  device.users.add(member);
  await device.phone.services.signOut();
  await device.phone.services.signIn(member.email, PASSWORD);
}

export function getSignedInStaffId({ phone }: Device): string | null {
  return phone.session.status === "signedIn" ? phone.session.staff.id : null;
}
