import type { UiLang } from '@coach/domain';
import { useDevice } from '@/device/useDevice';
import { findDefaultUiLang } from '@/i18n/createI18n';
import type { StoredDocument } from '@/store/documents';
import { useDeviceDocument, useDeviceStore, useDocumentValue } from '@/store/useDocument';

const uiLangDocument: StoredDocument<UiLang | null> = { key: 'uiLang', defaultValue: null };

/** The language while nobody is signed in: the last one chosen on this phone, else the phone's own. */
export function useDeviceUiLang(): UiLang {
  const device = useDevice();
  return useDocumentValue(useDeviceStore(), uiLangDocument) ?? findDefaultUiLang(device.listLanguageCodes());
}

export function useSetDeviceUiLang(): (uiLang: UiLang) => void {
  return useDeviceDocument(uiLangDocument)[1];
}
