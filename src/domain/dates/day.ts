/** A calendar day as the number yyyymmdd. It has no zone, so travel cannot move it. */
export type Day = number;

export const dayFrom = (year: number, month: number, date: number): Day =>
  year * 10_000 + month * 100 + date;

export const yearOf = (day: Day) => Math.floor(day / 10_000);
export const monthOf = (day: Day) => Math.floor(day / 100) % 100;
export const dateOf = (day: Day) => day % 100;

export const isDay = (day: number) =>
  monthOf(day) >= 1 && monthOf(day) <= 12 && dateOf(day) >= 1 && dateOf(day) <= 31;

/** The day on which an instant falls in the phone's present zone. */
export function localDay(time: number | Date): Day {
  const date = new Date(time);
  return dayFrom(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Noon, because some zones skip midnight when their clocks change. */
export const noonOf = (day: Day) => new Date(yearOf(day), monthOf(day) - 1, dateOf(day), 12);

export function addDays(day: Day, count: number): Day {
  const noon = noonOf(day);
  return localDay(noon.setDate(noon.getDate() + count));
}

export const daysInMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();
