import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DropOverlay from '../components/import/DropOverlay';
import FileSourceCard from '../components/import/FileSourceCard';
import ImportPreview from '../components/import/ImportPreview';
import ImportProgress from '../components/import/ImportProgress';
import LinkSourceCard from '../components/import/LinkSourceCard';
import AccountGate from '../components/layout/AccountGate';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Placeholder from '../components/ui/Placeholder';
import { useFileDrop } from '../hooks/useFileDrop';
import { getErrorText } from '../i18n/errorText';
import { useImport } from '../queries/imports';

function createSource(fields) {
  return { ...fields, id: randomUUID() };
}

/** With the param `recordingId` it is Save as route, and starts by itself. */
export default function ImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const recordingId = route.params?.recordingId;
  const [source, setSource] = useState(() => (recordingId ? createSource({ recordingId }) : null));
  const [linkText, setLinkText] = useState('');
  const [isLinkFirst, setIsLinkFirst] = useState(false);
  const { data: reply, error } = useImport(source);
  const importFile = useCallback((file) => {
    setIsLinkFirst(false);
    setSource(createSource({ file }));
  }, []);
  const fileDrop = useFileDrop(importFile);
  const title = t(source?.recordingId ? 'imports.recording.title' : 'imports.title');

  function importLink(url) {
    setIsLinkFirst(true);
    setLinkText(url);
    setSource(createSource({ url }));
  }

  function editLink(text) {
    setLinkText(text);
    setSource(null);
  }

  function retryImport() {
    setSource(createSource(source));
  }

  function selectPart(partIndex) {
    setSource(createSource({ ...source, partIndex }));
  }

  function closeImport() {
    if (source.recordingId) navigation.goBack();
    else setSource(null);
  }

  function renderContent() {
    if (source && !error) {
      return (
        <ImportProgress
          key={source.id}
          source={source}
          onCancel={closeImport}
          onRetry={retryImport}
        />
      );
    }
    if (source?.recordingId) {
      return (
        <Placeholder
          icon="alert-circle-outline"
          title={t('imports.recording.failed')}
          message={getErrorText(error)}
          action={{ label: t('retry'), icon: 'refresh', onPress: retryImport }}
        />
      );
    }
    const cards = [
      <FileSourceCard
        key="file"
        error={source?.file && error}
        isDropSupported={fileDrop.isSupported}
        onSelect={importFile}
        onRetry={retryImport}
      />,
      <LinkSourceCard
        key="link"
        text={linkText}
        error={source?.url && error}
        onChangeText={editLink}
        onSubmit={importLink}
      />,
    ];
    // The card used last comes first, so that its error is in view on a small phone.
    return isLinkFirst ? cards.reverse() : cards;
  }

  return (
    <AccountGate title={title} message={t('imports.signedOut')}>
      {reply ? (
        <ImportPreview reply={reply} onSelectPart={selectPart} onClose={closeImport} />
      ) : (
        <Screen header={<AppHeader title={title} />}>{renderContent()}</Screen>
      )}
      {fileDrop.isDragging && <DropOverlay />}
    </AccountGate>
  );
}
