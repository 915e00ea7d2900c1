import {useCallback, useState} from 'react';
import {Image} from 'react-native';
import {useOnline} from '#/hooks/connection';
import {useWorkoutCatalogue} from '#/hooks/workouts';

/** An image is never tried twice, so until it loads it is replaced on each reconnect or refresh. */
export function Poster({uri}: {uri: string}) {
  const attempt = `${useOnline()}/${useWorkoutCatalogue().dataUpdatedAt}`;
  const [loadedAt, setLoadedAt] = useState<string>();
  const keep = useCallback(
    () => setLoadedAt(first => first ?? attempt),
    [attempt],
  );
  return (
    <Image
      key={loadedAt ?? attempt}
      source={{uri}}
      onLoad={loadedAt ? undefined : keep}
      style={{flex: 1}}
    />
  );
}
