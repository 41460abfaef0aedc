import { findShareToken } from '@cavalcade/core/drive/shareToken';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import Text from '../ui/Text';
import TextField from '../ui/TextField';

/** Asks for a link, or a message that contains one, and calls `onFound(shareToken)`. */
export default function LinkEntry({ onFound }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [text, setText] = useState('');
  const [isRejected, setIsRejected] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    setIsRejected(false);
  }

  function submitText(submittedText) {
    const shareToken = findShareToken(submittedText);
    setText(submittedText);
    setIsRejected(!shareToken);
    if (shareToken) onFound(shareToken);
  }

  function pasteText() {
    getStringAsync().then(submitText, () => showToast(t('drives.join.clipboardDenied')));
  }

  return (
    <Screen
      header={<AppHeader title={t('drives.join.title')} />}
      footer={<Button label={t('drives.join.find')} onPress={() => submitText(text)} />}
    >
      <Text role="heading" variant="title">
        {t('drives.join.pasteTitle')}
      </Text>
      <Text color="textSecondary">{t('drives.join.pasteMessage')}</Text>
      <TextField
        label={t('drives.join.link')}
        value={text}
        error={isRejected ? t('drives.join.noLink') : undefined}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      <Button
        variant="secondary"
        icon="content-paste"
        label={t('drives.join.paste')}
        onPress={pasteText}
      />
    </Screen>
  );
}
