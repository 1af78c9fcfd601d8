export interface Clock {
  now(): Date;
  /** An IANA name, such as Europe/Dublin. */
  getTimeZone(): string;
}
