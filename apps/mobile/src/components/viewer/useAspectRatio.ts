import type { ImageLoadEventData } from "expo-image";
import { useState } from "react";

/** Returns an image's width / height, which is null until onLoad has been called. */
export function useAspectRatio() {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const onLoad = ({ source }: ImageLoadEventData) =>
    setAspectRatio(source.width / source.height);
  return { aspectRatio, onLoad };
}
