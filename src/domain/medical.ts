import type { components } from '../api/schema';
import { getDistanceKm, type Coordinates } from './coordinates';

export type MedicalPlace = components['schemas']['MedicalPlace'];
export type MedicalCategory = MedicalPlace['category'];

export interface NearbyMedicalPlace extends MedicalPlace {
  distanceKm: number;
}

export const MEDICAL_CATEGORIES = [
  'hospital',
  'clinic',
  'dental',
  'traditional',
] as const satisfies MedicalCategory[];

export const DEFAULT_MEDICAL_CATEGORIES: readonly MedicalCategory[] = [
  'hospital',
  'clinic',
];

export const EMERGENCY_PHONE = '119';

export const DEFAULT_RADIUS_KM = 5;

const WIDER_RADII_KM = [15, 25];

/** The farthest that a position in Taiwan lies from its coordinates rounded to 0.01°. */
const ROUNDING_ERROR_KM = 0.76;

export function getWiderRadiusKm(radiusKm: number): number | null {
  return WIDER_RADII_KM.find((widerKm) => widerKm > radiusKm) ?? null;
}

/** The radius around the rounded position that covers `radiusKm` around the exact one. */
export function getRequestRadiusKm(radiusKm: number): number {
  return radiusKm + ROUNDING_ERROR_KM;
}

/** The places within `radiusKm` of the exact `origin`, nearest first. */
export function listNearbyPlaces(
  places: readonly MedicalPlace[],
  origin: Coordinates,
  radiusKm: number,
): NearbyMedicalPlace[] {
  return places
    .map((place) => ({ ...place, distanceKm: getDistanceKm(origin, place) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

export function getDialerUrl(phone: string): string {
  return `tel:${phone.replace(/\D/g, '')}`;
}
