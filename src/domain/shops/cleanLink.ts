import { hostOf } from '../../../shared/links';

/** Names that only ever mark a campaign or a click. `ref` and `tag` can choose what a page shows. */
const TRACKING_TAG =
  /^(?:(?:utm|mtm|pk|hsa|pd_rd|pf_rd)_\w+|\w*clk?id|[gw]braid|gclsrc|gad_(?:source|campaignid)|srsltid|igsh(?:id)?|mc_[ce]id|_ga|_gl|_hs(?:enc|mi)|mkt_tok|epik|li_fat_id|awc|cjevent|irclickid|_kx|ref_|social_share|mk(?:cid|evt|rid)|_trk(?:sid|parms))(?:=|$)/i;

/** `shop.example/lamp`, as an address bar shows it. */
const WITHOUT_SCHEME = /^[^\s/?#:@]+\.\p{L}{2,}(?::\d+)?(?:[/?#]|$)/u;

const ADDRESS_IN_TEXT = /(?:https?:\/\/|(?<![\w.@/-])www\.)[^\s<>"“”«»\p{Cf}]+/iu;
/** A word such as `javascript:open('https://…')` is not a link, whatever it holds. */
const OTHER_SCHEME = /^(?!https?:)(?:[a-z][a-z+.-]*:|javascript:|file:|data:)/;

/** The address without its tracking tags, or null if it is not a web address. It may be too long. */
export function cleanLink(typed: string): string | null {
  const text = typed.trim();
  const address = WITHOUT_SCHEME.test(text) ? `https://${text}` : text;
  if (hostOf(address) === undefined) return null;
  // Split by hand, as `URLSearchParams` would encode the other parameters anew.
  const [, page = '', query = '', fragment = ''] =
    /^([^?#]*)(?:\?([^#]*))?(.*)$/.exec(address) ?? [];
  const kept = query.split('&').filter((part) => part !== '' && !TRACKING_TAG.test(part));
  // Android opens nothing for `HTTPS:`.
  const start = page.replace(/^[^/]+\/\/[^/]+/, (origin) => origin.toLowerCase());
  return start + (kept.length > 0 ? `?${kept.join('&')}` : '') + fragment;
}

function withoutClosingPunctuation(address: string): string {
  const closers = address.includes('(') ? ".,;:!?'’]…" : ".,;:!?'’]…)";
  let end = address.length;
  while (closers.includes(address.charAt(end - 1)) && end > 0) end -= 1;
  return address.slice(0, end);
}

/** Takes the web addresses out of a text. Each leaves a line break where it stood. */
export function extractLinks(text: string): { links: string[]; rest: string } {
  const links: string[] = [];
  const rest = text.replace(/\S+/g, (word) => {
    const found = OTHER_SCHEME.test(word) ? null : ADDRESS_IN_TEXT.exec(word);
    const link = found && cleanLink(withoutClosingPunctuation(found[0]));
    if (!found || !link) return word;
    links.push(link);
    return `${word.slice(0, found.index)}\n`;
  });
  return { links, rest };
}
