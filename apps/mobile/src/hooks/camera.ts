import type {UnreadableCause} from '@wellness/core';
import {useEffect, useRef, useState} from 'react';
import {useMealCamera} from '#/lib/photo/camera';
import {UnreadablePhoto, type MealPhoto} from '#/lib/photo/contract';
import {pickPhoto} from '#/lib/photo/gallery';

/** The camera and the gallery, giving one photo at a time. */
export function usePhotoSources(onPhoto: (photo: MealPhoto) => void) {
  const {capture, ...camera} = useMealCamera();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<UnreadableCause | 'no_photo'>();
  const wanted = useRef(true);
  useEffect(() => {
    wanted.current = true;
    return () => void (wanted.current = false);
  }, []);

  async function obtain(source: () => Promise<MealPhoto | null>) {
    setBusy(true);
    setProblem(undefined);
    try {
      const photo = await source();
      // Leaving while a photo is being prepared must not upload it.
      if (photo && wanted.current) onPhoto(photo);
    } catch (error) {
      setProblem(error instanceof UnreadablePhoto ? error.code : 'no_photo');
    }
    setBusy(false);
  }

  return {
    camera,
    busy,
    problem,
    shoot: () => obtain(capture),
    pick: () => obtain(pickPhoto),
  };
}
