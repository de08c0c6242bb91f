import { COMMON_HTML, EntityDecoder } from "@nodable/entities";
import { type X2jOptions, XMLParser } from "fast-xml-parser";
import { SyntaxValidator } from "fast-xml-validator";
import { getErrorMessage } from "../../infra/getErrorMessage.ts";
import { CommandError } from "../errors.ts";
import type { ImportJob } from "../import/importJob.ts";
import { readTextFile } from "../input/inputFile.ts";
import {
  findElements,
  getAttribute,
  getText,
  type XmlElement,
} from "../input/xmlElement.ts";
import {
  FeedComplexes,
  type FeedOptions,
  getComplexId,
} from "./feedComplexes.ts";
import type { UnitRow } from "./unitColumns.ts";
import { convertOffer, type Offer } from "./yandexOffer.ts";

/** Reads a Yandex Realty feed as the rows of a price list. */
export async function readYandexFeed(
  job: ImportJob<FeedOptions>,
): Promise<UnitRow[]> {
  const xml = await readTextFile(job.filePath, job.options.encoding);
  if (xml.trim() === "") return [];
  const rawOffers = splitOffers(xml);

  // One offer at a time: the tree of a whole feed takes ten times the memory of its text.
  const offerParser = createParser({ stopNodes: ["description"] });
  const getLine = createLineCounter(xml);
  const complexes = new FeedComplexes(job.options.complexName);
  const unnamedOffers: Omit<Offer, "complexName">[] = [];
  const rows: UnitRow[] = [];

  function addOffer(offer: Offer): void {
    const row = convertOffer(offer, job.report);
    if (row === null) return;
    complexes.assertUniqueName(offer);
    rows.push(row);
  }

  for (const [index, rawOffer] of rawOffers.entries()) {
    const element = offerParser.parse(getText(rawOffer)) as XmlElement;
    const location = {
      line: getLine(getStartIndex(rawOffer)),
      offer: getAttribute(rawOffer, "internal-id"),
    };
    const complexName = complexes.resolveName(element);
    // A later offer with the same id may have the name.
    if (complexName === "" && getComplexId(element))
      unnamedOffers.push({ element, location });
    else addOffer({ element, location, complexName });
    job.reportProgress("Offers", index + 1, rawOffers.length);
  }
  for (const offer of unnamedOffers) {
    addOffer({ ...offer, complexName: complexes.resolveName(offer.element) });
  }
  return rows;
}

/** Returns the offer elements, each with its unparsed content as its text. */
function splitOffers(xml: string): XmlElement[] {
  let document: XmlElement;
  try {
    // The parser accepts a truncated file, whose missing offers would then be unlisted.
    SyntaxValidator.validate(xml);
    document = createParser({
      stopNodes: ["realty-feed.offer"],
      captureMetaData: true,
    }).parse(xml) as XmlElement;
  } catch (error) {
    const line =
      error instanceof Error && "line" in error
        ? ` on line ${String(error.line)}`
        : "";
    throw new CommandError(`Invalid XML${line}: ${getErrorMessage(error)}`);
  }
  if (!document["realty-feed"]) {
    throw new CommandError(
      `Unknown format: the XML root is <${Object.keys(document)[0]}>, and a Yandex Realty feed has <realty-feed>`,
    );
  }
  return findElements(document, "realty-feed/offer");
}

function createParser(options: X2jOptions): XMLParser {
  return new XMLParser({
    ...options,
    alwaysCreateTextNode: true,
    entityDecoder: new EntityDecoder({ namedEntities: COMMON_HTML }),
    ignoreAttributes: false,
    ignorePiTags: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
    // Passes no path string to callbacks; building one per element is slow.
    jPath: false,
    parseTagValue: false,
    removeNSPrefix: true,
    trimValues: false,
  });
}

function getStartIndex(element: XmlElement): number {
  const metadata = Reflect.get(
    element,
    XMLParser.getMetaDataSymbol() as symbol,
  ) as { startIndex: number };
  return metadata.startIndex;
}

/** Returns a function from a character index to its line. The indexes must not decrease. */
function createLineCounter(text: string): (index: number) => number {
  let line = 1;
  let lineEndIndex = text.indexOf("\n");
  return (index) => {
    while (lineEndIndex !== -1 && lineEndIndex < index) {
      line++;
      lineEndIndex = text.indexOf("\n", lineEndIndex + 1);
    }
    return line;
  };
}
