import { useState, type ReactElement } from 'react';
import { OptionSheet, type SheetOption } from '../../ui/OptionSheet';

interface RowMenu {
  sheet: ReactElement;
  /** Undefined without options, which makes the row not pressable. */
  getPressHandler: (title: string, options: SheetOption[]) => (() => void) | undefined;
}

/** One sheet that serves every row of a list. */
export function useRowMenu(): RowMenu {
  const [menu, setMenu] = useState({ visible: false, title: '', options: [] as SheetOption[] });
  return {
    sheet: <OptionSheet {...menu} onClose={() => setMenu({ ...menu, visible: false })} />,
    getPressHandler: (title, options) =>
      options.length > 0 ? () => setMenu({ visible: true, title, options }) : undefined,
  };
}
