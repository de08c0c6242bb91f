/** Secure storage for one value. Any method may reject, for example while an iPhone is locked. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
