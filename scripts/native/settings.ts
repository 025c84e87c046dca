import {assertEmpty, findMatches, readText} from './support';

const PUBLIC_SETTINGS = ['API_URL', 'GOOGLE_MAPS_API_KEY'];

/** Both files must exist, because react-native-config falls back to the server's .env on iOS. */
export function checkSettings(): void {
  for (const path of ['config/debug.env', 'config/release.env']) {
    const names = findMatches(
      readText(path),
      /^\s*(?:export\s+)?([\w.-]+)\s*=/gm,
    );
    assertEmpty(
      names.filter(name => !PUBLIC_SETTINGS.includes(name)),
      `${path} is compiled into the app, but has settings that are not known to be public`,
    );
  }
}
