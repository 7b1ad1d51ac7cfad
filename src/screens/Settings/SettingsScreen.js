import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { Card, Divider } from '../../components/Card';
import { CarerFrame } from '../../components/CarerFrame';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState, useSetting } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { EraseEverythingRow } from './EraseEverythingRow';
import { FontStepControl } from './FontStepControl';
import { SettingSegments } from './SettingSegments';
import { SettingSwitch } from './SettingSwitch';
import { SnapshotRestoreCard } from './SnapshotRestoreCard';
import { SoundCard } from './SoundCard';
import { UsageLogRow } from './UsageLogRow';

export function SettingsScreen({ navigation }) {
  const phraseCount = useAppState(state => state.document.customPhrases.length);
  const isOneHanded = useSetting('oneHanded');
  const { common, settings: labels } = strings;

  return (
    <CarerFrame
      title={labels.title}
      titleEn={labels.titleEn}
      testID="settings-screen"
    >
      <SnapshotRestoreCard />
      <Card>
        <UsageLogRow onPress={() => navigation.navigate('UsageLog')} />
        <Divider />
        <ListRow
          testID="settings-phrases"
          Icon={Star}
          title={common.categories.mine}
          subtitle={common.formatPhraseCount(phraseCount)}
          onPress={() => navigation.navigate('PhraseList')}
        />
      </Card>

      <SectionLabel>{labels.sections.display}</SectionLabel>
      <Card>
        <FontStepControl />
        <Divider />
        <SettingSwitch name="darkTheme" Icon={Moon} />
        <Divider />
        <SettingSwitch name="englishLine" Icon={Languages} />
        <Divider />
        <SettingSwitch name="keepAwake" Icon={Sun} />
      </Card>

      <SectionLabel>{labels.sections.access}</SectionLabel>
      <Card>
        <SettingSwitch name="oneHanded" Icon={Hand} />
        {isOneHanded && <SettingSegments name="handSide" />}
        <Divider />
        <SettingSwitch name="yesNoOnly" Icon={CheckCheck} />
        <Divider />
        <SettingSwitch name="vibration" Icon={Vibrate} />
      </Card>

      <SectionLabel>{labels.sections.sound}</SectionLabel>
      <SoundCard onOpenSoundCheck={() => navigation.navigate('SoundCheck')} />

      <SectionLabel>{labels.sections.data}</SectionLabel>
      <Card>
        <SettingSwitch name="logEnabled" Icon={NotebookPen} />
        <Divider />
        <ListRow
          testID="settings-backup"
          Icon={Archive}
          title={strings.backup.title}
          subtitle={labels.backupSubtitle}
          onPress={() => navigation.navigate('Backup')}
        />
        <Divider />
        <ListRow
          testID="settings-about"
          Icon={Info}
          title={strings.about.title}
          subtitle={labels.aboutSubtitle}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card>
        <EraseEverythingRow />
      </Card>
    </CarerFrame>
  );
}
