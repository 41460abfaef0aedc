import { useSelector } from 'react-redux';
import { selectUnits } from '../store/preferences';

/** 'metric' or 'imperial'. */
export function useUnits() {
  return useSelector(selectUnits);
}
