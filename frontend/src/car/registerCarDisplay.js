import { HybridAutoPlay } from '@iternio/react-native-auto-play';
import { createAutoPlayHeadUnit } from './autoPlay/headUnit';
import { registerIconFont } from './autoPlay/images';
import { startCarDisplay } from './carDisplay';

/** Shows the app on CarPlay or Android Auto whenever a car is connected. Call it once, at launch. */
export function registerCarDisplay(services) {
  let stopCarDisplay = null;

  function handleDisconnect() {
    stopCarDisplay?.();
    stopCarDisplay = null;
  }

  function handleConnect() {
    stopCarDisplay ??= startCarDisplay(services, createAutoPlayHeadUnit);
  }

  registerIconFont();
  HybridAutoPlay.addListener('didDisconnect', handleDisconnect);
  // The library also calls this listener if the car is connected already, having launched the app.
  HybridAutoPlay.addListener('didConnect', handleConnect);
}
