export function parseApiUrl(value = ''): string {
  const apiUrl = value.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `API_URL in config/*.env must be an http or https URL, but is "${value}"`,
    );
  }
  return apiUrl;
}
