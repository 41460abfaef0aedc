import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** A mutation that sends `buildWrite(variables)` through the write queue: `{ isQueued, reply }`. */
export function useWrite(buildWrite, mutationOptions) {
  const { writeQueue } = useServices();
  return useMutation({
    mutationFn: (variables) => writeQueue.sendWrite(buildWrite(variables)),
    ...mutationOptions,
  });
}
