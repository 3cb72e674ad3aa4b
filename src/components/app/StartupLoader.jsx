import { useCallback, useEffect, useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { useServices } from '../../contexts/ServicesContext';
import { FailureState } from '../ui/FailureState';
import { ScreenFrame } from '../ui/ScreenFrame';

const READ_ERROR_MESSAGE =
  'Nothing has been changed. Try again, or restart your phone if this keeps happening.';

/** Opens the records behind the splash screen, then renders `children` or a retry state. */
export function StartupLoader({ children }) {
  const { openRecords } = useRepositories();
  const { hideSplashScreen } = useServices();
  const [outcome, setOutcome] = useState(null);

  const loadRecords = useCallback(() => {
    openRecords().then(
      () => setOutcome({ error: null }),
      error => setOutcome({ error }),
    );
  }, [openRecords]);

  useEffect(loadRecords, [loadRecords]);
  useEffect(() => {
    if (outcome) {
      hideSplashScreen();
    }
  }, [outcome, hideSplashScreen]);

  if (!outcome) {
    return null;
  }
  if (outcome.error) {
    return (
      <ScreenFrame>
        <FailureState
          title="Couldn’t open your records"
          message={outcome.error.userMessage ?? READ_ERROR_MESSAGE}
          onRetry={loadRecords}
        />
      </ScreenFrame>
    );
  }
  return children;
}
