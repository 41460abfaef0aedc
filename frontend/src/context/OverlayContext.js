import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Dialog from '../components/ui/Dialog';
import MenuSheet from '../components/ui/MenuSheet';
import Toast from '../components/ui/Toast';
import { getErrorText } from '../i18n/errorText';

const OverlayContext = createContext(null);

// Overlays are ordinary views above the navigator. iOS cannot present the share sheet or a picker
// while a native modal is closing, and menu items open both.
export function OverlayProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const [menu, setMenu] = useState(null);
  const [toast, setToast] = useState(null);
  const hideToast = useCallback(() => setToast(null), []);
  const isCovered = Boolean(dialog || menu);

  const overlays = useMemo(
    () => ({
      askConfirmation(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => setDialog({ options, resolve }));
      },
      showMenu(options) {
        Keyboard.dismiss();
        setMenu(options);
      },
      showToast: (message, action) => setToast({ message, action }),
      showError: (error) => setToast({ message: getErrorText(error), isError: true }),
    }),
    [],
  );

  function answerDialog(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <OverlayContext value={overlays}>
      <View style={styles.content} aria-hidden={isCovered} collapsable={false}>
        {children}
      </View>
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
      {dialog && <Dialog {...dialog.options} onAnswer={answerDialog} />}
      {toast && <Toast toast={toast} onHide={hideToast} />}
    </OverlayContext>
  );
}

export function useOverlays() {
  return useContext(OverlayContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
