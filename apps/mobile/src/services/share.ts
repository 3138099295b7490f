export interface Share {
  /** Opens the system share sheet. A dismissed sheet is not an error. */
  shareText(content: { title: string; message: string }): Promise<void>;
}
