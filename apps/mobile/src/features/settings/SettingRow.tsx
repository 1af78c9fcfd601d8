import { useState, type ReactElement, type ReactNode } from 'react';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

interface SettingRowProps {
  icon: IconName;
  title: string;
  value: string;
  renderEditor: (closeEditor: () => void) => ReactNode;
}

/** A setting with its value. A tap opens its editor in a sheet. */
export function SettingRow({ icon, title, value, renderEditor }: SettingRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeEditor = (): void => setIsOpen(false);
  return (
    <>
      <Row icon={icon} title={title} subtitle={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeEditor}>
          {renderEditor(closeEditor)}
        </Sheet>
      )}
    </>
  );
}
