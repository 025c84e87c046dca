import {STORAGE_KEYS} from '../storageKeys';

const phoneId =
  sessionStorage.getItem(STORAGE_KEYS.phoneId) ?? crypto.randomUUID();
sessionStorage.setItem(STORAGE_KEYS.phoneId, phoneId);

// Tabs share cookies, so each tab scopes its cookie to a path of its own.
const PROXY_PATH = `/dev/proxy/${phoneId}`;

export const API_URL = window.location.origin + PROXY_PATH;

/**
 * Browsers set no header on a WebSocket handshake or an image request. The dev server's proxy
 * turns this cookie into the Bearer header of both.
 */
export function setProxyToken(token: string | null) {
  document.cookie = `token=${token ?? ''}; path=${PROXY_PATH}; samesite=strict`;
}
