import { SECOND } from '../../domain/dates/durations';
import { clamp, type Point } from '../../domain/geometry';
import type { Results } from '../../domain/search/results';
import { edgeScrollSpeed, isAtEdge } from '../../domain/selection/edgeScroll';
import type { GridLayout } from '../../domain/selection/gridLayout';
import { Slide, type SelectionChange } from '../../domain/selection/slide';
import type { SelectionStore } from '../../store/selectionStore';

export interface GridSurface {
  layout: GridLayout;
  results: Results;
  /** The part of the grid that the selection bar leaves free. */
  clearHeight: number;
  maxOffset: number;
  scrollTo(offset: number): void;
}

/** A finger that drifts less than this sideways is being held. */
const DRIFT = 24;
const LONGEST_FRAME = 100;
/** Lifting the finger from a slide can also report a press. */
const PRESS_ECHO = 80;

/** Follows one finger across the grid, and scrolls while it is held near an edge. */
export function createSlideController(selection: SelectionStore, tick: () => void) {
  let surface: GridSurface | null = null;
  let slide: Slide | null = null;
  let finger: Point = { x: 0, y: 0 };
  let hold = { x: 0, since: 0, isScrolling: false };
  let offset = 0;
  let frame = 0;
  let endedAt = 0;

  const inContent = () => ({ x: finger.x, y: finger.y + offset });

  function apply({ add, remove }: SelectionChange): boolean {
    const hasChanged = add.length + remove.length > 0;
    if (hasChanged) selection.change(add, remove);
    return hasChanged;
  }

  function move({ x, y }: Point) {
    if (!slide || !surface) return;
    finger = { x, y };
    const isHeld =
      isAtEdge(y, surface.clearHeight) && (hold.isScrolling || Math.abs(x - hold.x) < DRIFT);
    if (!isHeld) hold = { x, since: Date.now(), isScrolling: false };
    if (apply(slide.moveTo(inContent()))) tick();
  }

  function scrollOnEveryFrame(previous: number) {
    frame = requestAnimationFrame(() => {
      if (!slide || !surface) return;
      const now = Date.now();
      const speed = edgeScrollSpeed(finger.y, surface.clearHeight, now - hold.since);
      const step = (speed * Math.min(now - previous, LONGEST_FRAME)) / SECOND;
      const next = clamp(offset + step, 0, surface.maxOffset);
      if (speed !== 0 && next !== offset) {
        hold.isScrolling = true;
        offset = next;
        surface.scrollTo(next);
        apply(slide.scrollTo(inContent()));
      }
      scrollOnEveryFrame(now);
    });
  }

  const slideFromHere = () =>
    surface && new Slide(surface.layout, surface.results, selection.has, inContent());

  return {
    move,
    results: () => surface?.results,
    isSliding: () => slide !== null || Date.now() - endedAt < PRESS_ECHO,

    setSurface(next: GridSurface) {
      const cellsMoved = next.layout !== surface?.layout;
      surface = next;
      if (slide && cellsMoved) slide = slideFromHere();
    },

    /** While it scrolls the grid itself, the list's own reports lag behind. */
    noteScroll(reported: number) {
      if (!slide) offset = reported;
    },

    touch({ x, y }: Point) {
      finger = { x, y };
    },

    start() {
      selection.begin();
      slide = slideFromHere();
      // A long press on a photo at the edge selects it, and scrolls nothing until the finger moves.
      hold = { x: finger.x, since: Infinity, isScrolling: false };
      move(finger);
      scrollOnEveryFrame(Date.now());
    },

    end() {
      cancelAnimationFrame(frame);
      slide = null;
      endedAt = Date.now();
    },
  };
}
