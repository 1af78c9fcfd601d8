import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { endpoints } from '@coach/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/useApiQuery';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { useOpenUrl } from '@/ui/useOpenUrl';

/** One of the operator's ads, on the free plan only. No view or tap is recorded. */
export function AdCard(): ReactElement | null {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const openUrl = useOpenUrl();
  const entitlements = useEntitlements().data;
  const showsAds = entitlements?.plan === 'free' && !entitlements.schoolMode;
  const { data: ads = [] } = useApiQuery(endpoints.listAds, {}, { enabled: showsAds });
  const [randomFraction] = useState(Math.random);
  const ad = ads[Math.floor(randomFraction * ads.length)];
  if (!showsAds || !ad) return null;

  return (
    <>
      <SectionHeader title={t('classes.advertisement')} />
      <Row
        icon="bullhorn-outline"
        iconColor="muted"
        title={ad.title[uiLang]}
        subtitle={ad.body[uiLang]}
        onPress={() => (ad.url ? openUrl(ad.url) : router.navigate('/plans'))}
      />
      <Block>
        <ReportOutputButton source="ad" text={[ad.title[uiLang], ad.body[uiLang], ad.url].join('\n')} />
      </Block>
    </>
  );
}
