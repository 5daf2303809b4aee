import { useRef, type ReactElement, type ReactNode } from 'react';
import { ChoiceRow } from './ChoiceRow';
import type { IconComponent } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption {
  label: string;
  /** A muted second line, such as the reason that the option is disabled. */
  subtitle?: string;
  icon?: IconComponent;
  /** Define it on every option of a picker, and on none of a menu. */
  checked?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  /** Called after the sheet has closed, so it may navigate or open another sheet. */
  onSelect: () => void;
}

interface OptionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  options: readonly SheetOption[];
  /** Shown above the options. */
  children?: ReactNode;
}

export function OptionSheet({ options, children, ...sheetProps }: OptionSheetProps): ReactElement {
  const selectedOptionRef = useRef<SheetOption | null>(null);

  function selectOption(option: SheetOption): void {
    selectedOptionRef.current = option;
    sheetProps.onClose();
  }

  function runSelectedOption(): void {
    selectedOptionRef.current?.onSelect();
    selectedOptionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedOption}>
      {children}
      {options.map((option, index) => {
        const { label, subtitle, icon, checked, disabled, destructive } = option;
        const rowProps = { title: label, subtitle, icon, disabled };
        return checked === undefined ? (
          <Row key={index} {...rowProps} destructive={destructive} onPress={() => selectOption(option)} />
        ) : (
          <ChoiceRow key={index} {...rowProps} checked={checked} onPress={() => selectOption(option)} />
        );
      })}
    </Sheet>
  );
}
