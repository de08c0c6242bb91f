/** An element as fast-xml-parser returns it with the options of `yandexFeed.ts`. */
export type XmlElement = { [name: string]: XmlElement[] | string | undefined };

/** Returns the descendants at a path such as "location/metro/name". */
export function findElements(element: XmlElement, path: string): XmlElement[] {
  let elements = [element];
  for (const name of path.split("/")) {
    const children: XmlElement[] = [];
    for (const parent of elements) {
      const value = parent[name];
      if (Array.isArray(value)) for (const child of value) children.push(child);
    }
    elements = children;
  }
  return elements;
}

export function getText(element: XmlElement): string {
  return getString(element, "#text");
}

export function getAttribute(element: XmlElement, name: string): string {
  return getString(element, `@_${name}`);
}

/** Returns the text of the first element at path, or "". */
export function findText(element: XmlElement, path: string): string {
  return getText(findElements(element, path)[0] ?? {});
}

function getString(element: XmlElement, key: string): string {
  const value = element[key];
  return typeof value === "string" ? value.trim() : "";
}
