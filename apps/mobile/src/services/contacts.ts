export interface DeviceContact {
  id: string;
  /** Empty for a contact with no name. */
  name: string;
  emails: string[];
  /** As stored on the device, not normalized. */
  phoneNumbers: { number: string; isMobile: boolean }[];
  /** `month` is from 1 to 12. `year` is absent when unknown. */
  birthday?: { month: number; day: number; year?: number };
}

export interface Contacts {
  /** Needs the `contacts` permission. The order is unspecified. */
  getAll(): Promise<DeviceContact[]>;
}
