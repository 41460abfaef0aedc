import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches `query` whenever its screen comes to the front. A fetch in progress is reused. */
export function useRefetchOnFocus({ refetch, isEnabled }) {
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) refetch({ cancelRefetch: false });
    }, [refetch, isEnabled]),
  );
}
