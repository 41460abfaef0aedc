import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import FormScrollView from '../../src/components/ui/FormScrollView';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { hideKeyboard, showKeyboard } from '../support/keyboard';

afterEach(() => {
  hideKeyboard();
  jest.clearAllMocks();
});

describe('the keyboard height', () => {
  function renderKeyboardHeight({ navigationBarHeight = 0 } = {}) {
    const wrapper = ({ children }) => (
      <SafeAreaInsetsContext value={{ bottom: navigationBarHeight }}>
        {children}
      </SafeAreaInsetsContext>
    );
    return renderHook(useKeyboardHeight, { wrapper }).result;
  }

  test('includes the navigation bar', () => {
    const height = renderKeyboardHeight({ navigationBarHeight: 48 });

    showKeyboard(300);

    expect(height.current).toBe(348);
  });

  test('is known to a screen that mounts under an open keyboard', () => {
    showKeyboard(300);

    expect(renderKeyboardHeight().current).toBe(300);
  });

  test('is zero once the keyboard has closed', () => {
    showKeyboard(300);
    const height = renderKeyboardHeight({ navigationBarHeight: 48 });

    hideKeyboard();

    expect(height.current).toBe(0);
  });
});

describe('a form that the keyboard has shortened to 400 points', () => {
  function focusField({ top, height }) {
    render(<FormScrollView testID="form" />);
    const target = { measureLayout: (_content, onMeasure) => onMeasure(0, top, 300, height) };
    fireEvent(screen.getByTestId('form'), 'focus', { target, stopPropagation() {} });
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 400 } } });
  }

  test('scrolls to a focused field that is covered', () => {
    focusField({ top: 600, height: 100 });

    showKeyboard(300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 328 });
  });

  test('does not scroll for a focused field that is in view', () => {
    focusField({ top: 200, height: 100 });

    showKeyboard(300);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
