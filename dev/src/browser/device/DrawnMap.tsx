import type { Coordinates, MapProps } from '@kwian/app/src/domain/device';
import { useId, type MouseEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { handset } from '../handset';

const PX_PER_DEGREE = 8000;
const TILE_PX = 320;

const offsetOf = (point: Coordinates, center: Coordinates): string =>
  `translate(${(point.lng - center.lng) * PX_PER_DEGREE} ${(center.lat - point.lat) * PX_PER_DEGREE})`;

function Countryside(): ReactElement {
  const id = useId();
  return (
    <>
      <pattern
        id={id}
        width={TILE_PX}
        height={TILE_PX}
        patternUnits="userSpaceOnUse"
      >
        <path d="M0 0h320v320H0z" fill="#eef1e6" />
        <path
          d="M14 14h70v52H14zM150 124h84v58h-84zM20 252h96v54H20zM258 16h50v60h-50z"
          fill="#d3e7c6"
        />
        <g fill="none">
          <path
            d="M0 216c60-40 100 36 160 10s100 30 160-10"
            stroke="#a9d3f0"
            strokeWidth="12"
          />
          <path
            d="M246 0v320M0 150h130M58 96v110M130 40h116"
            stroke="#fff"
            strokeWidth="4"
          />
          <path
            d="M0 96h320M130 0c-20 110 20 210 0 320"
            stroke="#fbdf9d"
            strokeWidth="8"
          />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

/** Invented countryside in place of Google's tiles. With the map down it stays grey, as theirs does. */
export function DrawnMap(props: MapProps): ReactElement {
  const { center, pin } = props;
  const hasTiles = useStore(handset, state => state.conditions.map === 'up');

  function dropPin({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    props.onPin?.({
      lat: center.lat - (clientY - top - height / 2) / PX_PER_DEGREE,
      lng: center.lng + (clientX - left - width / 2) / PX_PER_DEGREE,
    });
  }

  return (
    <svg
      aria-hidden
      data-testid="map"
      width="100%"
      height="100%"
      style={{ position: 'absolute', background: '#e5e3df' }}
      onClick={dropPin}
    >
      {hasTiles && <Countryside />}
      {pin && (
        <svg x="50%" y="50%" overflow="visible">
          <g data-testid="map-pin" transform={offsetOf(pin, center)}>
            <path
              d="M0 0C-4-12-13-16-13-26a13 13 0 0 1 26 0C13-16 4-12 0 0z"
              fill="#dc2626"
            />
            <circle cy="-26" r="5" fill="#fff" />
          </g>
        </svg>
      )}
    </svg>
  );
}
