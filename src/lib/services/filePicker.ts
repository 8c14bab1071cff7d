import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail apps and downloads often label an .ics file application/octet-stream.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;

  const { name, uri, size, mimeType = 'application/octet-stream' } = asset;
  // React Native's FormData takes a file as {uri, name, type}, which the DOM types do not describe.
  const formPart = { uri, name, type: mimeType } as unknown as Blob;
  return { name, size: size ?? null, formPart };
}
