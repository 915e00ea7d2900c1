import {GRADIENT_STOPS} from '#/themes';
import {useLook} from './Surface';

export function Backdrop() {
  const stops = useLook().gradient.map(
    (color, index) => `${color} ${GRADIENT_STOPS[index]! * 100}%`,
  );
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `linear-gradient(160deg, ${stops.join()})`,
      }}
    />
  );
}
