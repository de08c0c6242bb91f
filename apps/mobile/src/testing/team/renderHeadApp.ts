import type { StaffReward } from "@novosel/domain";
import { screen } from "@testing-library/react-native";
import {
  createStaffTestBed,
  renderSignedInApp,
} from "../inspection/renderSignedInApp";
import { buildStaff } from "../workspace/builders";
import { buildStaffReward, HEAD, SERVER_MONTH } from "./builders";

const CONTACT = {
  teamId: HEAD.teamId,
  title: "Payments office",
  phone: "+7 (495) 000-10-02 ext. 15",
  email: "pay+team@example.test",
};

/** rows are the rewards of the server's current month. */
export function createHeadTestBed(rows: StaffReward[] = [buildStaffReward()]) {
  const staffMembers = [HEAD, buildStaff()];
  const testBed = createStaffTestBed({ staffMembers });
  testBed.http.setBody("/team/rewards", rows);
  testBed.http.setBody(`/team/rewards?month=${SERVER_MONTH}`, rows);
  testBed.http.setBody("/team/contacts", [CONTACT]);
  testBed.http.setBody("/team/staff", staffMembers);
  return testBed;
}

/** Starts the app as the head and waits for the dashboard's figures. */
export async function renderHeadApp(
  testBed = createHeadTestBed(),
  options?: Parameters<typeof renderSignedInApp>[2],
) {
  await renderSignedInApp(testBed.device, HEAD, options);
  await screen.findByRole("button", { name: /^Anna Sokolova/ });
  return testBed;
}
