// The host is what follows any `user@` part, so a link cannot pose as another site.
const LINK_PATTERN = /https?:\/\/(?:[^\s/\\?#]*@)?([^\s/\\?#]+)\S*/i;

/** Returns the distinct web links in `text`, without the punctuation that ends a sentence. */
export function findLinks(text: string): {url: string; host: string}[] {
  const words = text.split(/\s+/).map(word => word.replace(/[.,!?)"']+$/, ''));
  return [...new Set(words)].flatMap(word => {
    const [url, host] = LINK_PATTERN.exec(word) ?? [];
    return url && host ? [{url, host}] : [];
  });
}
