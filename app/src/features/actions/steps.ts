import type { ActionDefinition, ActionInput, Device } from '@handrail/contract';
import type { ReactElement } from 'react';
import type { SheetProps } from '../../ui/Sheet';

export type SheetState = Pick<SheetProps, 'visible' | 'onClose'>;

/** An action with all of its parameters, as the confirm sheet presents it. */
export interface ChosenAction extends Pick<ActionDefinition, 'label' | 'destructive' | 'consequence'> {
  input: ActionInput;
  /** What the person typed, and how to return to that form. */
  form?: { values: { label: string; value: string }[]; onEdit: () => void };
  onStarted?: () => void;
}

/** The props of the steps that collect an action's parameters. */
export interface ParameterStepsProps {
  sheet: SheetState;
  /** Those of the target devices. */
  platforms: readonly Device['platform'][];
  /** From the caller of the launcher. Not validated. */
  initialParameters: Record<string, unknown>;
  renderConfirmation: (action: ChosenAction) => ReactElement;
}
