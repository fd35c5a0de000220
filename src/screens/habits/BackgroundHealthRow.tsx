import { useState } from 'react';

import { ListRow, RowGroup } from '../../components';
import { useOnForeground } from '../../hooks/useOnForeground';
import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';

/** Offers the health store's background permission while it is missing. Requires granted read access. */
export function BackgroundHealthRow() {
  const { name, backgroundAccess, openSettings } = useServices().healthSource;
  const [isMissing, setIsMissing] = useState(false);
  // The system shows no prompt after two refusals, or where it lacks the feature.
  const [wasRequested, setWasRequested] = useState(false);

  const reportAccessError = (error: unknown) => reportError('backgroundHealthAccess', error);
  const checkAccess = () => backgroundAccess?.isGranted().then((isGranted) => setIsMissing(!isGranted));
  useOnForeground(() => checkAccess()?.catch(reportAccessError));

  async function requestAccess(): Promise<void> {
    if (wasRequested) return openSettings();
    await backgroundAccess?.request();
    await checkAccess();
    setWasRequested(true);
  }

  if (!isMissing) return null;
  return (
    <RowGroup>
      <ListRow
        icon="time"
        iconTone="amber"
        title="Sync while closed"
        subtitle={
          wasRequested
            ? `Allow background access in ${name}, if your phone offers it.`
            : 'Allow it, and habits fill in all day'
        }
        onPress={() => requestAccess().catch(reportAccessError)}
      />
    </RowGroup>
  );
}
