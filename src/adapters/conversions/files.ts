export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function toFilePath(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Replaces the characters that have a meaning in a path or a URI. */
export function toSafeFileName(name: string): string {
  return name.replace(/[/\\?#%:]/g, '-');
}
