export const MAX_SCALE = 6;

export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
}

export const WHOLE_PHOTO: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** Magnifies about the frame's centre, then drags, without letting the photo leave the frame. */
export function moveZoom(
  from: Zoom,
  { scale: factor = 1, x = 0, y = 0 }: Partial<Zoom>,
  frame: Frame,
): Zoom {
  const scale = clamp(from.scale * factor, 1, MAX_SCALE);
  const offset = (before: number, drag: number, length: number): number => {
    const slack = (length * (scale - 1)) / 2;
    return clamp((before * scale) / from.scale + drag, -slack, slack);
  };
  return {
    scale,
    x: offset(from.x, x, frame.width),
    y: offset(from.y, y, frame.height),
  };
}
