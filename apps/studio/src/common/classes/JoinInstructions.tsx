import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toQR } from 'toqr';

const QUIET_ZONE_SIZE = 4;

/** Dark on light in both themes, since not every camera reads an inverted code. */
function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${(index % size) + QUIET_ZONE_SIZE} ${Math.floor(index / size) + QUIET_ZONE_SIZE}h1v1h-1z` : '',
  );
  const fullSize = size + 2 * QUIET_ZONE_SIZE;
  return (
    <svg
      className="qr-code"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${fullSize} ${fullSize}`}
      shapeRendering="crispEdges"
    >
      <rect width={fullSize} height={fullSize} fill="white" />
      <path d={squares.join('')} fill="black" />
    </svg>
  );
}

export function JoinInstructions({ code, instructions }: { code: string; instructions: string }): ReactElement {
  const { t } = useTranslation();
  const url = new URL(`#/join/${code}`, location.href).href;
  return (
    <div className="band split">
      <div className="stack join-instructions">
        <p>{instructions}</p>
        <p className="code large">{code}</p>
        <a className="caption" href={url}>
          {url}
        </a>
      </div>
      <QrCode text={url} label={t('qrCode')} />
    </div>
  );
}
