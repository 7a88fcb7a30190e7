import regionData from '@/assets/help-lines.json';
import { foldText } from '@/core/text/foldText';

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export type HelpLine = {
  name: string;
  phone?: string;
  sms?: string;
  /** The word that starts a text conversation. */
  smsKeyword?: string;
  url?: string;
  /** Absent means unknown, not all day. */
  hours?: string;
  note?: string;
};

export type RegionHelp = {
  name: string;
  emergency: { general?: string; ambulance?: string; police?: string };
  crisis?: HelpLine[];
  abuse?: HelpLine[];
};

export type Region = { code: string; name: string };

const REGIONS = new Map<string, RegionHelp>(Object.entries(regionData));

export function getRegionHelp(regionCode: string): RegionHelp | undefined {
  return REGIONS.get(regionCode);
}

/** Returns the regions whose name contains `query` or whose code equals it, by name. */
export function searchRegions(query: string): Region[] {
  const foldedQuery = foldText(query).trim();
  return Array.from(REGIONS, ([code, { name }]) => ({ code, name })).filter(
    ({ code, name }) => foldText(name).includes(foldedQuery) || foldText(code) === foldedQuery
  );
}

/** A number is labelled with its service unless it reaches all of them. */
export function listEmergencyCalls({ emergency }: RegionHelp): { label: string; url: string }[] {
  return Object.entries(emergency).map(([service, number]) => ({
    label: service === 'general' ? `Call ${number}` : `Call ${number} (${service})`,
    url: buildCallUrl(number),
  }));
}

export function buildCallUrl(phoneNumber: string): string {
  return `tel:${stripFormatting(phoneNumber)}`;
}

export function buildSmsUrl(phoneNumber: string): string {
  return `sms:${stripFormatting(phoneNumber)}`;
}

export function describeHelpLine({ hours, note, smsKeyword }: HelpLine): string {
  const textInstruction = smsKeyword && `Text ${smsKeyword}`;
  return [describeHours(hours), note, textInstruction].filter(Boolean).join(' · ');
}

function describeHours(hours: string | undefined): string | undefined {
  if (hours === '24/7') return 'All day and night';
  return hours === 'limited' ? 'Limited hours' : hours;
}

function stripFormatting(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d*+]/g, '');
}
