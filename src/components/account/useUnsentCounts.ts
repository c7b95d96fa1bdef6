import { useCallback, useEffect, useState } from 'react';
import type { UnsentCounts } from '../../database/unsentRecords';
import { useAppStores } from '../appContext';
import { useReloadWhileFocused } from '../useReloadWhileFocused';

export function useUnsentCounts(): UnsentCounts {
  const { account } = useAppStores();
  const [counts, setCounts] = useState({ changeCount: 0, photoCount: 0 });
  const reloadCounts = useCallback(
    () =>
      account
        .getState()
        .loadUnsentCounts()
        .then(setCounts, () => {
          // The previous counts stay on screen.
        }),
    [account],
  );
  useReloadWhileFocused(reloadCounts);
  // A push changes no record's fields, so only the account store reports it.
  useEffect(
    () => account.subscribe(() => void reloadCounts()),
    [account, reloadCounts],
  );
  return counts;
}
