import { soundEffectsDocument } from '@/common/audio/usePlayFeedback';
import { useLearnerDocument } from '@/store/useDocument';
import { Text } from '@/ui/Text';
import { LegalLinks } from '@/common/session/LegalLinks';
import type { Profile } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderSetting } from '@/features/reminders/ReminderSetting';
import { WidgetHelp } from '@/features/widget/WidgetHelp';
import { LANGUAGE_NAMES } from '@/i18n/LanguageProvider';
import { useProfile, useRecordEvents } from '@/store/useProgress';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row, SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { AccountSettings } from '@/features/settings/AccountSettings';
import { DataSettings } from '@/features/settings/DataSettings';
import { DateSetting } from '@/common/profile/DateSetting';
import { GoalOptions, LanguageOptions, LevelOptions, VarietyOptions } from '@/common/profile/ProfileOptions';
import { SettingRow } from '@/features/settings/SettingRow';
import { useSetDeviceUiLang } from '@/common/profile/useDeviceUiLang';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const recordEvents = useRecordEvents();
  const setDeviceUiLang = useSetDeviceUiLang();
  const [hasSoundEffects, setHasSoundEffects] = useLearnerDocument(soundEffectsDocument);

  function updateProfile(changes: Partial<Profile>, closeEditor?: () => void): void {
    closeEditor?.();
    recordEvents([{ type: 'profileUpdated', changes }]);
    if (changes.uiLang) setDeviceUiLang(changes.uiLang);
  }

  return (
    <Screen title={t('settings.title')}>
      <SettingRow
        icon="translate"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[profile.uiLang]}
        renderEditor={(close) => (
          <LanguageOptions selectedValue={profile.uiLang} onSelect={(uiLang) => updateProfile({ uiLang }, close)} />
        )}
      />
      <SelectionRow
        role="checkbox"
        title={t('settings.soundEffects')}
        isChecked={hasSoundEffects}
        onPress={() => setHasSoundEffects(!hasSoundEffects)}
      />
      <SectionHeader title={t('settings.learning')} />
      <SettingRow
        icon="flag-outline"
        title={t('settings.goal')}
        value={t(`learner.${profile.goal}`)}
        renderEditor={(close) => (
          <GoalOptions selectedValue={profile.goal} onSelect={(goal) => updateProfile({ goal }, close)} />
        )}
      />
      <SettingRow
        icon="stairs"
        title={t('learner.level')}
        value={`${profile.level} · ${t(`learner.level${profile.level}`)}`}
        renderEditor={(close) => (
          <LevelOptions selectedValue={profile.level} onSelect={(level) => updateProfile({ level }, close)} />
        )}
      />
      <Row
        icon="clipboard-check-outline"
        title={t('settings.retakeQuiz')}
        onPress={() => router.navigate('/placement')}
      />
      <DateSetting field="examDate" />
      <DateSetting field="tripDate" />
      <SettingRow
        icon="earth"
        title={t('settings.variety')}
        value={t(`learner.${profile.variety}`)}
        renderEditor={(close) => (
          <VarietyOptions selectedValue={profile.variety} onSelect={(variety) => updateProfile({ variety }, close)} />
        )}
      />
      <SelectionRow
        role="checkbox"
        title={t('settings.vos')}
        subtitle={t('settings.vosDetail')}
        isChecked={profile.showsVos}
        onPress={() => updateProfile({ showsVos: !profile.showsVos })}
      />
      <SectionHeader title={t('settings.habit')} />
      <ReminderSetting />
      <SettingRow
        icon="widgets-outline"
        title={t('settings.widget')}
        value={t('settings.wordOfTheDay')}
        renderEditor={() => <WidgetHelp />}
      />
      <AccountSettings />
      <DataSettings />
      <LegalLinks />
      <Block>
        <Text variant="caption" color="muted">
          {t('settings.pictureCredits')}
        </Text>
      </Block>
    </Screen>
  );
}
