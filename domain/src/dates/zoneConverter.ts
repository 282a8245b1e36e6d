export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** Converts between instants and the wall clock of one time zone. */
export interface ZoneConverter {
  toWallClock(instant: string): WallClock;
  /** An ambiguous wall clock gives the earlier instant; a skipped one moves forward by the gap. */
  toInstant(wallClock: WallClock): string;
}

/** The time zone of the process. The phone uses only this one, because Hermes resolves named zones unreliably. */
export const deviceZoneConverter: ZoneConverter = {
  toWallClock(instant) {
    const date = new Date(instant);
    const localIsoText = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
    return { date: localIsoText.slice(0, 10), time: localIsoText.slice(11, 16) };
  },
  toInstant({ date, time }) {
    return new Date(`${date}T${time}:00`).toISOString();
  },
};
