import type { Unit } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picture } from '@/ui/Picture';
import { findUnitPicture } from '@/common/pictures/pictures';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Stamp } from '@/ui/Stamp';
import { Text } from '@/ui/Text';

export function LiveSceneRow({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="microphone-outline"
      title={t('scene.tryLive')}
      onPress={() => router.navigate(`/live/scenario/${unit.id}`)}
    />
  );
}

export function UnitStampSummary({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const stamp = (
    <Stamp size={88} isFilled>
      <Picture name={findUnitPicture(unit)} size={56} />
    </Stamp>
  );
  return (
    <>
      <Block hasRule background="successSurface" margin={<Icon name="check-bold" color="success" />}>
        <Split trailing={stamp}>
          <Text variant="label" color="success">
            {t('scene.stamped')}
          </Text>
          <Text variant="title">{unit.title[uiLang]}</Text>
        </Split>
      </Block>
      <LiveSceneRow unit={unit} />
    </>
  );
}
