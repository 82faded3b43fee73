import type { Coordinates } from '../../../domain/device';

/** To about a metre, in the form that map apps accept when pasted. */
export const formatCoordinates = ({ lat, lng }: Coordinates): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
