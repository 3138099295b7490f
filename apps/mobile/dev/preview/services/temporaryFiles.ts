const blobsByUri = new Map<string, Blob>();

export function createTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getTemporaryFile(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`no temporary file has the URI ${uri}`);
  }
  return blob;
}

export function removeTemporaryFile(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
