import type { Coordinates } from '../../../domain/device';

/** To about a metre, in the form that map apps accept when pasted. */
export const formatCoordinates = ({ lat, lng }: Coordinates): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The pin of a record or a form, where it has one. */
export const pinOf = ({
  lat,
  lng,
}: {
  lat: unknown;
  lng: unknown;
}): Coordinates | null =>
  typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
