import { useEffect, useState } from 'react';

// Every second frame of a 60 Hz display, which leaves the map time to draw its imagery.
const MIN_FRAME_MS = 30;
// A longer pause is a stall or time in the background, after which the flight resumes in place.
const MAX_FRAME_MS = 250;

/** A position `fraction`, from 0 to 1, that advances over `durationS` while playing. */
export function usePlayback(durationS) {
  const [fraction, setFraction] = useState(0);
  const [isPaused, setIsPaused] = useState(true);
  const hasEnded = fraction === 1;
  const isPlaying = !isPaused && !hasEnded;

  useEffect(() => {
    if (!isPlaying) return undefined;
    let previousMs = null;
    let frameId = requestAnimationFrame(advanceFrame);

    function advanceFrame(timestampMs) {
      frameId = requestAnimationFrame(advanceFrame);
      previousMs ??= timestampMs;
      const elapsedMs = Math.min(timestampMs - previousMs, MAX_FRAME_MS);
      if (elapsedMs < MIN_FRAME_MS) return;
      previousMs = timestampMs;
      setFraction((previous) => Math.min(1, previous + elapsedMs / 1000 / durationS));
    }

    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, durationS]);

  function startPlayback() {
    if (hasEnded) setFraction(0);
    setIsPaused(false);
  }

  const pausePlayback = () => setIsPaused(true);
  return { fraction, isPlaying, hasEnded, startPlayback, pausePlayback, setFraction };
}
