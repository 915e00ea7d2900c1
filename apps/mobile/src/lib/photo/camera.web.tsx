import {useEffect, useRef, useState} from 'react';
import type * as Native from './camera';
import {shrinkBitmap} from './canvas.web';
import type {MealCamera} from './contract';

// Async, so that a page on plain HTTP, which has no mediaDevices, rejects like any other failure.
const openBackCamera = async () =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1440, height: 1080},
  });

export const useMealCamera: typeof Native.useMealCamera = () => {
  const video = useRef<HTMLVideoElement>(null);
  const [status, setStatus] = useState<MealCamera['status']>('starting');
  const running = status === 'starting' || status === 'ready';

  useEffect(() => {
    if (!running) return;
    const screen = video.current!;
    const tracks = openBackCamera().then(
      stream => {
        screen.srcObject = stream;
        for (const track of stream.getTracks())
          track.onended = () => setStatus('unavailable');
        return stream.getTracks();
      },
      ({name}: Error) => {
        setStatus(
          name === 'NotAllowedError' ? 'blockedInBrowser' : 'unavailable',
        );
        return [];
      },
    );
    return () => void tracks.then(open => open.forEach(track => track.stop()));
  }, [running]);

  return {
    status,
    preview: running && (
      <video
        ref={video}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => setStatus('ready')}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
        }}
      />
    ),
    capture: async () => shrinkBitmap(await createImageBitmap(video.current!)),
    recover: () => setStatus('starting'),
  };
};
