import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export function showKeyboard(height) {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

export function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
}
