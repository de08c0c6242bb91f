import sharp from "sharp";

export function buildImage({ color = "red", width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
