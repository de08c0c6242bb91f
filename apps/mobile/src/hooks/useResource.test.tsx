import { buildComplex } from "@novosel/domain/testing";
import { screen } from "@testing-library/react-native";
import { COMPLEXES_RESOURCE } from "../api/catalog";
import { createCatalogTestBed } from "../testing/catalog/catalogTestBed";
import { renderApp, reportNetworkState } from "../testing/renderApp";

it("loads by itself when the connection returns", async () => {
  const { http, device } = createCatalogTestBed([]);
  http.isOffline = true;
  await renderApp(device);
  await reportNetworkState(false);
  await screen.findByText("No connection");
  http.isOffline = false;

  await reportNetworkState(true);

  expect(await screen.findByText(buildComplex().name)).toBeOnTheScreen();
});

it("revalidates with the ETag of the last response", async () => {
  const { http, device } = createCatalogTestBed([]);
  http.setResponse(COMPLEXES_RESOURCE.path, {
    status: 200,
    data: [buildComplex()],
    headers: { etag: "v1" },
  });
  await renderApp(device);
  await screen.findByText(buildComplex().name);
  await reportNetworkState(false);

  await reportNetworkState(true);

  expect(http.requests.at(-1)!.headers["If-None-Match"]).toBe("v1");
});
