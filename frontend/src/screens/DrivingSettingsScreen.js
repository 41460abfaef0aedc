import { formatSpokenDistance } from '@cavalcade/core/text/speech';
import { useTranslation } from 'react-i18next';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';
import SegmentPicker from '../components/ui/SegmentPicker';
import SwitchRow from '../components/ui/SwitchRow';
import { useServices } from '../context/ServicesContext';
import { usePreferences } from '../hooks/usePreferences';

const SAMPLE_DISTANCE_M = 800;
const SOUND_SWITCHES = [
  { name: 'chimesOn', icon: 'bell-ring-outline', textKey: 'chimes' },
  { name: 'voiceOn', icon: 'account-voice', textKey: 'voice' },
  { name: 'isHeadsetMode', icon: 'racing-helmet', textKey: 'headset' },
];

export default function DrivingSettingsScreen() {
  const { t } = useTranslation();
  const { audio } = useServices();
  const [preferences, updatePreferences] = usePreferences();
  const { units, chimesOn, voiceOn, isHeadsetMode } = preferences;
  const unitOptions = ['imperial', 'metric'].map((value) => ({
    value,
    label: t(`guidance.settings.${value}`),
  }));

  function playSample() {
    const text = t('guidance.settings.sampleSpeech', {
      distance: formatSpokenDistance(SAMPLE_DISTANCE_M, units),
    });
    if (chimesOn) audio.playChime('turn', { isHeadsetMode });
    if (voiceOn) audio.speak(text, { priority: 'group', topic: 'sample', isHeadsetMode });
  }

  return (
    <Screen header={<AppHeader title={t('guidance.settings.title')} />}>
      <Section title={t('guidance.settings.units')}>
        <SegmentPicker
          label={t('guidance.settings.units')}
          options={unitOptions}
          value={units}
          onChange={(value) => updatePreferences({ units: value })}
        />
      </Section>
      <Section title={t('guidance.settings.sound')} footnote={t('guidance.settings.soundFootnote')}>
        <RowGroup>
          {SOUND_SWITCHES.map(({ name, icon, textKey }) => (
            <SwitchRow
              key={name}
              icon={icon}
              title={t(`guidance.settings.${textKey}`)}
              subtitle={t(`guidance.settings.${textKey}Detail`)}
              value={preferences[name]}
              onChange={(value) => updatePreferences({ [name]: value })}
            />
          ))}
          <Row
            icon="play-circle-outline"
            title={t('guidance.settings.sample')}
            subtitle={t('guidance.settings.sampleDetail')}
            trailing={null}
            isDisabled={!chimesOn && !voiceOn}
            onPress={playSample}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
