export interface RegionalSettings {
  /** A BCP 47 tag, such as "en-GB". */
  locale: string;
  /** A switch of its own in the phone's settings, which overrides the custom of `locale`. */
  uses24HourClock: boolean;
}

export interface Region {
  getSettings(): RegionalSettings;
}
