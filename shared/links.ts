export const MAX_LINK_LENGTH = 2_000;

/**
 * A name and password before the host are refused, so that the host shown is the one that opens.
 * Not `URL`: a browser's rewrites a host such as `möbel.de` and a phone's does not, so two devices
 * would disagree about one link.
 */
const WEB_ADDRESS =
  /^https?:\/\/((?:[\p{L}\p{N}\p{M}_-]+\.)*[\p{L}\p{N}\p{M}-]+)\.?(?::\d{1,5})?(?:[/?#][^\s\p{Cc}\p{Cf}\p{Cs}]*)?$/iu;

/** The host of an `http` or `https` address, and undefined for any other text. */
export function hostOf(address: string): string | undefined {
  return WEB_ADDRESS.exec(address)?.[1]?.toLowerCase();
}

export function isLink(text: string): boolean {
  return text.length <= MAX_LINK_LENGTH && hostOf(text) !== undefined;
}

/** The shop as people call it: `shop.example`. */
export function shopOf(link: string): string {
  return hostOf(link)?.replace(/^(?:www\d?|m)\.(?=.+\.)/, '') ?? '';
}
