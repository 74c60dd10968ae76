export async function photoFormPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function releasePhotoFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
