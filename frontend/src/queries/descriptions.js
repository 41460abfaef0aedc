import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { ME_KEY } from '../services/currentUser';

/**
 * A mutation that plans the drive of `{ text, origin }`, plus `cancel()`. Sending the same body again
 * reuses its idempotency key, so that a retry never costs a second free plan.
 */
export function useDescribeDrive() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const keysByBody = useRef(new Map());
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);

  function getIdempotencyKey(body) {
    const bodyText = JSON.stringify(body);
    if (!keysByBody.current.has(bodyText)) keysByBody.current.set(bodyText, randomUUID());
    return keysByBody.current.get(bodyText);
  }

  const mutation = useMutation({
    mutationFn(body) {
      controller.current?.abort();
      controller.current = new AbortController();
      return api.post('/directions/describe', body, {
        headers: { 'Idempotency-Key': getIdempotencyKey(body) },
        signal: controller.current.signal,
      });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ME_KEY });
    },
  });

  function cancelRequest() {
    controller.current?.abort();
    mutation.reset();
  }

  return { ...mutation, cancel: cancelRequest };
}
