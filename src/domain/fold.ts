const UNACCENTED: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  // Capitals do not tell these from i and σ.
  ı: 'i',
  ς: 'σ',
  þ: 'th',
  '’': "'",
};

/** Drops case and accents, so that "zolta" finds "Żółta". */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^\n\x20-\x7e]/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðßæœıςþ’]/g, (letter) => UNACCENTED[letter] ?? letter);
}
