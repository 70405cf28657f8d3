export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export const clamp = (value: number, low: number, high: number) =>
  Math.max(low, Math.min(high, value));

/** The scale at which `content` just fits inside `box`. */
export const scaleToFit = (content: Size, box: Size) =>
  Math.min(box.width / content.width, box.height / content.height);

export const scaledPixels = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

export const shrunkToSide = (size: Size, longestSide: number) =>
  scaledPixels(size, Math.min(1, longestSide / Math.max(size.width, size.height)));
