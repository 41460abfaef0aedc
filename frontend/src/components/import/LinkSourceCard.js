import { MAX_LINK_TEXT_LENGTH } from '@cavalcade/core/schemas/import';
import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import Button from '../ui/Button';
import TextField from '../ui/TextField';
import LinkErrorNotice from './LinkErrorNotice';
import SourceCard from './SourceCard';

export default function LinkSourceCard({ text, error, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const hasText = text.trim() !== '';

  function submitText() {
    if (hasText) onSubmit(text);
  }

  async function pasteLink() {
    // A browser rejects when the user refuses access to the clipboard.
    const pastedText = await getStringAsync().catch(() => '');
    if (pastedText.trim()) onSubmit(pastedText.slice(0, MAX_LINK_TEXT_LENGTH));
    else showToast(t('imports.link.emptyClipboard'));
  }

  return (
    <SourceCard
      icon="link-variant"
      title={t('imports.link.title')}
      message={t('imports.link.message')}
    >
      <TextField
        label={t('imports.link.label')}
        placeholder={t('imports.link.placeholder')}
        value={text}
        maxLength={MAX_LINK_TEXT_LENGTH}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={onChangeText}
        onSubmitEditing={submitText}
      />
      {error && <LinkErrorNotice error={error} />}
      {hasText ? (
        <Button
          variant="secondary"
          icon="arrow-right"
          label={t('imports.link.submit')}
          onPress={submitText}
        />
      ) : (
        <Button
          variant="secondary"
          icon="content-paste"
          label={t('imports.link.paste')}
          onPress={pasteLink}
        />
      )}
    </SourceCard>
  );
}
