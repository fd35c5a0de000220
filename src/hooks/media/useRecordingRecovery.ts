import { useNavigation } from '@react-navigation/native';

import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';
import { useOnForeground } from '../useOnForeground';

/** Opens Form check with a video whose screen Android destroyed while the camera was open. */
export function useRecordingRecovery(): void {
  const { mediaPicker } = useServices();
  const navigation = useNavigation();

  useOnForeground(async () => {
    const recoveredVideo = await mediaPicker
      .recoverVideo()
      .catch((error) => reportError('recoverVideo', error));
    if (recoveredVideo) navigation.navigate('FormCheck', { recoveredVideo });
  });
}
