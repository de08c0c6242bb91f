import { Injectable } from "@nestjs/common";
import { catalogVersion, type Database } from "@novosel/database";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { coalesceReads } from "./coalesceReads.ts";
import { type EncodedResponse, encodeResponse } from "./encodedResponse.ts";

interface CacheEntry {
  version: string | undefined;
  response: Promise<EncodedResponse>;
}

/**
 * Holds one compressed response per list. Every request compares it with the catalog version in
 * the database, so a change made by any process shows in the next response.
 */
@Injectable()
export class CatalogCache {
  private readonly entries = new Map<string, CacheEntry>();
  private readonly readVersion: () => Promise<string | undefined>;

  constructor(@InjectDatabase() database: Database) {
    const query = database
      .select()
      .from(catalogVersion)
      .prepare("catalog_version");
    this.readVersion = coalesceReads(async () => {
      const [row] = await query.execute();
      return row?.value;
    });
  }

  async getResponse(
    key: string,
    loadBody: () => Promise<unknown>,
  ): Promise<EncodedResponse> {
    // Read before the body, so that an entry is never older than its version.
    const version = await this.readVersion();
    const cachedEntry = this.entries.get(key);
    if (cachedEntry && cachedEntry.version === version) {
      return cachedEntry.response;
    }

    const entry = { version, response: loadBody().then(encodeResponse) };
    this.entries.set(key, entry);
    try {
      return await entry.response;
    } catch (error) {
      if (this.entries.get(key) === entry) this.entries.delete(key);
      throw error;
    }
  }
}
