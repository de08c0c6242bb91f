import type { SimpleFaker } from "@faker-js/faker";
import { type AxiosAdapter, type AxiosResponse, CanceledError } from "axios";
import { setMaxListeners } from "node:events";
import {
  buildForeignResponse,
  buildServerErrorResponse,
  createNetworkError,
  createTimeoutError,
  getRoute,
  type RequestConfig,
  waitForIdlePhones,
} from "./httpFaults.ts";

const FAULT_PROBABILITY = 0.25;

/** A request on its way to the server or, once it has a response, on its way back. */
interface Message {
  deviceIndex: number;
  config: RequestConfig;
  response?: AxiosResponse;
  resolve: (response: AxiosResponse) => void;
  reject: (error: Error) => void;
}

/**
 * Holds every message until the simulation moves it. The phones' code runs on microtasks alone,
 * so the seed decides the order of all events, and a failing seed can be run again.
 */
export class Network {
  readonly offlineDeviceIndexes = new Set<number>();
  private messages: Message[] = [];

  constructor(
    private readonly random: SimpleFaker,
    private readonly deliver: AxiosAdapter,
  ) {}

  createAdapter(deviceIndex: number): AxiosAdapter {
    return async (config) => {
      // A user who signs in waits for the answer, so nothing can be scheduled in between.
      if (getRoute(config) === "POST /auth/login") return this.deliver(config);
      if (this.offlineDeviceIndexes.has(deviceIndex))
        throw createNetworkError();
      return new Promise((resolve, reject) => {
        if (config.signal) setMaxListeners(0, config.signal as AbortSignal);
        // An aborted request may still reach the server.
        config.signal?.addEventListener?.("abort", () =>
          reject(new CanceledError()),
        );
        this.messages.push({ deviceIndex, config, resolve, reject });
      });
    };
  }

  hasMessages(deviceIndex: number): boolean {
    return this.messages.some((message) => message.deviceIndex === deviceIndex);
  }

  /** Moves one random message, possibly with a fault. */
  async moveMessage(): Promise<void> {
    if (this.messages.length === 0) return;
    const message = this.random.helpers.arrayElement(this.messages);
    this.messages.splice(this.messages.indexOf(message), 1);
    if (this.random.datatype.boolean(FAULT_PROBABILITY))
      this.injectFault(message);
    else await this.forward(message);
    await waitForIdlePhones();
  }

  /** Moves all messages, and those that they cause, without faults. */
  async flush(): Promise<void> {
    await waitForIdlePhones();
    while (this.messages.length > 0) {
      await this.forward(this.messages.shift()!);
      await waitForIdlePhones();
    }
  }

  dropAllMessages(): void {
    for (const message of this.messages.splice(0))
      message.reject(createNetworkError());
  }

  private async forward(message: Message): Promise<void> {
    if (message.response) return message.resolve(message.response);
    const response = await this.deliver(message.config);
    this.messages.push({ ...message, response });
  }

  /** For a message with a response, each fault strikes after the server's commit. */
  private injectFault(message: Message): void {
    const { config, resolve, reject } = message;
    const timeOutAndArriveLate = () => {
      reject(createTimeoutError());
      this.messages.push(message);
    };
    const retryAfter = { "retry-after": "45" };
    this.random.helpers.arrayElement([
      () => reject(createNetworkError()),
      timeOutAndArriveLate,
      () => this.messages.push(message, { ...message, response: undefined }),
      () => resolve(buildServerErrorResponse(config, 500)),
      () => resolve(buildServerErrorResponse(config, 503, retryAfter)),
      () => resolve(buildForeignResponse(config, 200)),
      () => resolve(buildForeignResponse(config, 401)),
    ])();
  }
}
