export type LocaleService = {
  /** Returns the device's IANA timezone, such as "Europe/London". */
  getTimezone: () => string;
  uses24HourClock: () => boolean;
};
