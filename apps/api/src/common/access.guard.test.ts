import "reflect-metadata";
import { Reflector } from "@nestjs/core";
import { expect, it } from "vitest";
import { AccessGuard } from "./access.guard.ts";

it("refuses a route that declares no access level", async () => {
  const guard = new AccessGuard(new Reflector(), undefined as never);
  const context = { getHandler: () => () => {}, getClass: () => Object };

  await expect(guard.canActivate(context as never)).rejects.toMatchObject({
    code: "forbidden",
  });
});
