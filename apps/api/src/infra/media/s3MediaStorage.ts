import { buffer } from "node:stream/consumers";
import { Client, S3Error } from "minio";
import { MediaStorage } from "./mediaStorage.ts";

export interface S3Settings {
  /** For example "https://s3.example.com:9000". */
  endpoint: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
  /** The client asks the server when this is undefined. */
  region?: string;
}

export function createS3Client(settings: S3Settings): Client {
  const url = new URL(settings.endpoint);
  return new Client({
    endPoint: url.hostname,
    port: url.port === "" ? undefined : Number(url.port),
    useSSL: url.protocol === "https:",
    accessKey: settings.accessKey,
    secretKey: settings.secretKey,
    region: settings.region,
  });
}

export class S3MediaStorage extends MediaStorage {
  private readonly client: Client;
  private readonly bucket: string;

  constructor(settings: S3Settings) {
    super();
    this.client = createS3Client(settings);
    this.bucket = settings.bucket;
  }

  async write(key: string, bytes: Buffer): Promise<void> {
    await this.client.putObject(this.bucket, key, bytes);
  }

  async read(key: string): Promise<Buffer | null> {
    try {
      return await buffer(await this.client.getObject(this.bucket, key));
    } catch (error) {
      if (isNotFoundError(error)) return null;
      throw error;
    }
  }

  async has(key: string): Promise<boolean> {
    try {
      await this.client.statObject(this.bucket, key);
      return true;
    } catch (error) {
      if (isNotFoundError(error)) return false;
      throw error;
    }
  }

  async delete(key: string): Promise<void> {
    await this.client.removeObject(this.bucket, key);
  }

  async checkHealth(): Promise<void> {
    if (!(await this.client.bucketExists(this.bucket))) {
      throw new Error(`S3 bucket "${this.bucket}" does not exist`);
    }
  }
}

/** GET reports "NoSuchKey"; HEAD has no response body, so the client reports "NotFound". */
function isNotFoundError(error: unknown): boolean {
  return (
    error instanceof S3Error &&
    (error.code === "NoSuchKey" || error.code === "NotFound")
  );
}
