import { normalizeLine } from './text';

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ø: 'o',
  œ: 'oe',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  '’': "'",
};

/** Returns `text` in lower case and without accents, for comparison with a search query. */
export function foldText(text: string): string {
  return normalizeLine(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæøœđıł’]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
