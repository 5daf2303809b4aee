import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { Row, type RowProps } from './Row';
import { Stack } from './Stack';
import { useTheme } from './theme';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Row
      {...rowProps}
      maxLines={0}
      control={
        <Stack paddingHorizontal="sm">
          <Switch
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            trackColor={{ false: colors.outline, true: tones.accent.color }}
            thumbColor={Platform.select({ android: 'white' })}
          />
        </Stack>
      }
    />
  );
}
