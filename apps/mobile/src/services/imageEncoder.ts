export interface JpegOptions {
  /** The bound of the longer side in pixels. A smaller image keeps its size. */
  maxSize: number;
  /** From 0 to 100. */
  quality: number;
}

export interface ImageEncoder {
  /** Encodes the image at `uri` as an upright JPEG, and returns the URI of a temporary file. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<string>;
}
