export function createBlob(bytes: Uint8Array, mediaType?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mediaType });
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
