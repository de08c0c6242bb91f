import type { AxiosInstance } from "axios";
import { randomUUID } from "expo-crypto";
import { createContext, use } from "react";
import { createHttpClient } from "./api/httpClient";
import type { Device } from "./device/device";
import { ResponseCache } from "./offline/cache/responseCache";
import {
  createStaffServices,
  type StaffServices,
} from "./offline/staffServices";

/** The long-lived objects of one running app. */
export interface Services {
  apiBaseUrl: string;
  device: Device;
  publicClient: AxiosInstance;
  responseCache: ResponseCache;
  staff: StaffServices;
}

export function createServices(apiBaseUrl: string, device: Device): Services {
  const { httpAdapter, storage, tokenStorage, fileStorage } = device;
  const responseCache = new ResponseCache(storage, randomUUID);
  const staff = createStaffServices({
    apiBaseUrl,
    httpAdapter,
    storage,
    tokenStorage,
    fileStorage,
    generateId: randomUUID,
    evictCache: () => responseCache.evictAll(),
  });
  return {
    apiBaseUrl,
    device,
    publicClient: createHttpClient(apiBaseUrl, httpAdapter),
    responseCache,
    staff,
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null)
    throw new Error("useServices requires a ServicesContext ancestor");
  return services;
}
