import { clamp, type Point, type Rect, type Size } from '../geometry';
import { CROP_RATIOS, wholeOf, type CropShape, type Edit } from './edit';
import { mapRect, Placement } from './placement';

/** Which edges a handle moves: -1 is left or top, 1 right or bottom. With neither, it moves all. */
export type Handle = Point;

const SMALLEST_SHARE = 0.05;

/** Crops are changed as they appear on screen, and stored as they lie on the photo. */
function changeAsShown(edit: Edit, photo: Size, change: (crop: Rect, bounds: Size) => Rect): Edit {
  const shown = new Placement(wholeOf(photo), edit);
  const crop = change(mapRect(edit.crop, shown.toShown), shown);
  return { ...edit, crop: mapRect(crop, shown.toPhoto) };
}

const movedInside = (rect: Rect, bounds: Size): Rect => ({
  ...rect,
  x: clamp(rect.x, 0, bounds.width - rect.width),
  y: clamp(rect.y, 0, bounds.height - rect.height),
});

/** Gives a crop a new size, while the side opposite the handle stays where it is. */
const resized = (crop: Rect, { width, height }: Size, handle: Handle): Rect => ({
  x: crop.x + ((crop.width - width) * (1 - handle.x)) / 2,
  y: crop.y + ((crop.height - height) * (1 - handle.y)) / 2,
  width,
  height,
});

const smallestSide = (bounds: Size) =>
  Math.max(2, Math.min(bounds.width, bounds.height) * SMALLEST_SHARE);

function scaled(crop: Size, factor: number, room: Size, smallest: number): Size {
  const least = smallest / Math.min(crop.width, crop.height);
  const scale = Math.min(
    Math.max(factor, least),
    room.width / crop.width,
    room.height / crop.height,
  );
  return { width: crop.width * scale, height: crop.height * scale };
}

export const CENTRE: Handle = { x: 0, y: 0 };

export function dragCrop(edit: Edit, photo: Size, handle: Handle, by: Point): Edit {
  return changeAsShown(edit, photo, (crop, bounds) => {
    if (handle.x === 0 && handle.y === 0) {
      const [x, y] = [crop.x + by.x, crop.y + by.y].map(Math.round);
      return movedInside({ ...crop, x, y }, bounds);
    }

    const room = {
      width: [crop.x + crop.width, bounds.width, bounds.width - crop.x][handle.x + 1],
      height: [crop.y + crop.height, bounds.height, bounds.height - crop.y][handle.y + 1],
    };
    const smallest = smallestSide(bounds);
    const [width, height] = [crop.width + handle.x * by.x, crop.height + handle.y * by.y];
    const growth =
      (width / crop.width + height / crop.height - 2) / (handle.x ** 2 + handle.y ** 2);
    const size =
      edit.cropShape === 'free'
        ? {
            width: Math.min(Math.max(width, smallest), room.width),
            height: Math.min(Math.max(height, smallest), room.height),
          }
        : scaled(crop, 1 + growth, room, smallest);
    return movedInside(resized(crop, size, handle), bounds);
  });
}

export const scaleCrop = (edit: Edit, photo: Size, factor: number) =>
  changeAsShown(edit, photo, (crop, bounds) =>
    movedInside(resized(crop, scaled(crop, factor, bounds, smallestSide(bounds)), CENTRE), bounds),
  );

/** The largest crop of a shape, as near to the present one as fits. */
export function shapeCrop(edit: Edit, photo: Size, cropShape: CropShape): Edit {
  const ratio = CROP_RATIOS[cropShape];
  if (ratio === null) return { ...edit, cropShape };
  return changeAsShown({ ...edit, cropShape }, photo, (crop, bounds) => {
    // Choosing a shape again stands it on end.
    const onEnd = edit.cropShape === cropShape && crop.width > crop.height;
    const shape = onEnd ? { width: 1, height: ratio } : { width: ratio, height: 1 };
    return movedInside(resized(crop, scaled(shape, Infinity, bounds, 0), CENTRE), bounds);
  });
}
