import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { IconButton } from '@/ui/Button';
import { useShowToast } from '@/ui/Toast';

export type DocumentBlock = [tag: 'h1' | 'h2' | 'p' | 'small', text: string];

const DOCUMENT_STYLE = `@page { margin: 40pt } body { font: 12pt/1.5 Georgia, serif; color: #1E2433 }
h2 { font-size: 13pt; color: #22449C; margin: 16pt 0 4pt; break-after: avoid } p { margin: 4pt 0; white-space: pre-wrap }
small { display: block; color: #5A6173 }`;

function buildHtml(blocks: DocumentBlock[]): string {
  const escapeText = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const body = blocks.map(([tag, text]) => `<${tag}>${escapeText(text)}</${tag}>`).join('');
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${DOCUMENT_STYLE}</style></head><body>${body}</body></html>`;
}

export function SharePdfButton({ listBlocks }: { listBlocks: () => DocumentBlock[] }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();
  const { mutate: sharePdf, isPending } = useMutation({
    mutationFn: () => device.sharePdf(buildHtml(listBlocks())),
    onError: () => showToast(t('exam.shareFailed')),
  });

  return (
    <IconButton icon="share-variant-outline" label={t('exam.sharePdf')} isDisabled={isPending} onPress={sharePdf} />
  );
}
