import { formatDuration } from '@cavalcade/core/text/format';

export function formatEstimateDistance({ distance }) {
  return `${distance.value} ${distance.unit}`;
}

export function formatEstimate(estimate) {
  return `${formatDuration(estimate.durationS)} · ${formatEstimateDistance(estimate)}`;
}
