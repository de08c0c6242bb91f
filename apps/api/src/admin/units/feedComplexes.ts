import { buildComplexKey } from "../complexes/complexDirectory.ts";
import { CommandError } from "../errors.ts";
import { formatLocation } from "../import/importReport.ts";
import { findText, type XmlElement } from "../input/xmlElement.ts";
import type { Offer } from "./yandexOffer.ts";

export interface FeedOptions {
  /** The names that --complex-name gives, by yandex-building-id. */
  complexName?: ReadonlyMap<string, string>;
}

/** Maps a feed's yandex-building-id values to the names by which complexes are stored. */
export class FeedComplexes {
  private readonly namesById: Map<string, string>;
  private readonly idsByComplexKey = new Map<string, string>();

  constructor(
    private readonly explicitNamesById: ReadonlyMap<string, string> = new Map(),
  ) {
    this.namesById = new Map(explicitNamesById);
  }

  /** Offers with one id are one complex, under the first name that the feed gives it. */
  resolveName(element: XmlElement): string {
    const id = getComplexId(element);
    const name = this.namesById.get(id) ?? findText(element, "building-name");
    if (id && name) this.namesById.set(id, name);
    return name;
  }

  /** Two ids with one name may be two complexes or two phases of one. Only the administrator knows. */
  assertUniqueName({ element, location, complexName }: Offer): void {
    const id = getComplexId(element);
    if (id === "" || this.explicitNamesById.has(id)) return;

    const complexKey = buildComplexKey(complexName);
    const firstId = this.idsByComplexKey.get(complexKey) ?? id;
    if (firstId !== id) {
      throw new CommandError(
        `The complex ${JSON.stringify(complexName)} has the yandex-building-id ${JSON.stringify(firstId)}, and ${JSON.stringify(id)} on ${formatLocation(location)}. Add --complex-name ID=NAME for the second id: another name keeps them apart, and the same name merges them`,
      );
    }
    this.idsByComplexKey.set(complexKey, id);
  }
}

/** Returns "" when the id is absent or the placeholder 0. */
export function getComplexId(element: XmlElement): string {
  const id = findText(element, "yandex-building-id");
  return /^0+$/.test(id) ? "" : id;
}
