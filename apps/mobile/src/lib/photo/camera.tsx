import {useEffect, useState} from 'react';
import {AppState, Linking, StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {MealCamera} from './contract';
import {shrinkImage} from './shrink';

/** Asks for permission when first shown, and runs the back camera for as long as `preview` is. */
export function useMealCamera(): MealCamera {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  const [asking, setAsking] = useState(canRequestPermission);
  const [session, setSession] = useState<MealCamera['status']>('starting');
  const [inFront, setInFront] = useState(true);
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useEffect(() => {
    const answered = () => setAsking(false);
    if (asking) requestPermission().then(answered, answered);
  }, [asking, requestPermission]);

  useEffect(() => {
    const watching = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => watching.remove();
  }, []);

  async function capture() {
    const photo = await output.capturePhoto({}, {});
    try {
      return await shrinkImage(await photo.toImageAsync());
    } finally {
      photo.dispose();
    }
  }

  if (!hasPermission) {
    const trouble = canRequestPermission ? 'refused' : 'blocked';
    return {
      status: asking ? 'starting' : trouble,
      preview: null,
      capture,
      recover: () =>
        canRequestPermission ? setAsking(true) : Linking.openSettings(),
    };
  }
  return {
    status: session,
    preview: session !== 'unavailable' && (
      <Camera
        style={StyleSheet.absoluteFill}
        device="back"
        outputs={[output]}
        isActive={inFront}
        resizeMode="cover"
        // Android's default surface ignores its parent's rounded corners.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        onStarted={() => setSession('ready')}
        onError={() => setSession('unavailable')}
      />
    ),
    capture,
    recover: () => setSession('starting'),
  };
}
