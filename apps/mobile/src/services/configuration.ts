export interface Configuration {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** The device's ISO 3166-1 alpha-2 region, for phone numbers with no country code. */
  region: string | undefined;
}
