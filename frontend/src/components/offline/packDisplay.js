const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

export const STATUS_STYLES = {
  queued: { icon: 'clock-outline', tone: 'neutral' },
  downloading: { icon: 'tray-arrow-down', tone: 'neutral' },
  ready: { icon: 'check-circle', tone: 'positive' },
  stale: { icon: 'update', tone: 'caution' },
  failed: { icon: 'alert-circle-outline', tone: 'negative' },
};

/** `byteCount` as "640 KB" or "2.4 MB". */
export function formatSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < KILOBYTES_PER_MEGABYTE) return `${kilobytes} KB`;
  return `${(kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
