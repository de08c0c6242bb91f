import {
  calculateLayout,
  clampTranslation,
  FITTED_TRANSFORM,
  MAX_SCALE,
  toImagePoint,
  zoomToPoint,
} from "./zoomGeometry";

const PHONE = { width: 400, height: 600 };
const TABLET = { width: 1180, height: 820 };
const SQUARE_LAYOUT = calculateLayout(PHONE, 1);

describe("calculateLayout", () => {
  it("fits a wide image to the width", () => {
    expect(calculateLayout(PHONE, 2).image).toEqual({
      width: 400,
      height: 200,
    });
  });

  it("fits a tall image to the height inside the padding", () => {
    expect(calculateLayout(PHONE, 0.5, 20).image).toEqual({
      width: 280,
      height: 560,
    });
  });

  it("has no negative size before the viewport is measured", () => {
    expect(calculateLayout({ width: 0, height: 0 }, 1, 20).image).toEqual({
      width: 0,
      height: 0,
    });
  });
});

describe("toImagePoint", () => {
  it.each([
    { viewport: PHONE, aspectRatio: 2, corner: { x: 0, y: 200 } },
    { viewport: PHONE, aspectRatio: 0.5, corner: { x: 50, y: 0 } },
    { viewport: TABLET, aspectRatio: 1, corner: { x: 180, y: 0 } },
  ])(
    "maps the corner of an image of ratio $aspectRatio in $viewport to the origin",
    ({ viewport, aspectRatio, corner }) => {
      expect(
        toImagePoint(
          corner,
          FITTED_TRANSFORM,
          calculateLayout(viewport, aspectRatio),
        ),
      ).toEqual({ x: 0, y: 0 });
    },
  );

  it("undoes scale and translation", () => {
    const transform = { scale: 4, x: 400, y: -200 };

    expect(toImagePoint({ x: 200, y: 300 }, transform, SQUARE_LAYOUT)).toEqual({
      x: 0.25,
      y: 0.625,
    });
  });
});

describe("zoomToPoint", () => {
  it.each([2, 3.7, MAX_SCALE])(
    "keeps the image point under the fingers at scale %d",
    (scale) => {
      const focus = { x: 130, y: 340 };
      const imagePoint = toImagePoint(focus, FITTED_TRANSFORM, SQUARE_LAYOUT);

      const transform = zoomToPoint(imagePoint, focus, scale, SQUARE_LAYOUT);

      expect(toImagePoint(focus, transform, SQUARE_LAYOUT)).toEqual({
        x: expect.closeTo(imagePoint.x, 8),
        y: expect.closeTo(imagePoint.y, 8),
      });
    },
  );

  it.each([
    [0.3, 1],
    [50, MAX_SCALE],
  ])("limits a scale of %d to %d", (requestedScale, expectedScale) => {
    expect(
      zoomToPoint(
        { x: 0.5, y: 0.5 },
        { x: 200, y: 300 },
        requestedScale,
        SQUARE_LAYOUT,
      ).scale,
    ).toBe(expectedScale);
  });
});

describe("clampTranslation", () => {
  it("stops at the image's edges plus the padding", () => {
    const layout = calculateLayout(PHONE, 1, 20);

    expect(clampTranslation({ scale: 2, x: 999, y: -999 }, layout)).toEqual({
      scale: 2,
      x: 180,
      y: -80,
    });
  });

  it("centres the image on an axis where it fits", () => {
    expect(clampTranslation({ scale: 1.2, x: 0, y: 50 }, SQUARE_LAYOUT).y).toBe(
      0,
    );
  });
});
