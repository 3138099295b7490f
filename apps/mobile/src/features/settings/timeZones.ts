import { foldText } from '../../validation/searchText';
// Hermes has no `Intl.supportedValuesOf`. The file joins the IANA database's zone.tab and iso3166.tab.
import countriesByTimeZone from './countriesByTimeZone.json';

const COUNTRIES: Record<string, string | undefined> = countriesByTimeZone;

export function getCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function getCountry(timeZone: string): string | undefined {
  return COUNTRIES[timeZone];
}

function normalizeSearchText(text: string): string {
  return foldText(text.replace(/[_/,.-]/g, ' '));
}

/** Returns the zones that match every word of `query`: `pinnedZones` first, then by city. */
export function searchTimeZones(query: string, pinnedZones: string[]): string[] {
  const words = normalizeSearchText(query).split(' ');
  const byCity = Object.keys(COUNTRIES).sort((left, right) =>
    getCity(left) < getCity(right) ? -1 : 1,
  );
  return [...new Set([...pinnedZones, ...byCity])].filter((timeZone) => {
    const text = normalizeSearchText(`${timeZone} ${getCountry(timeZone) ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
