import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { LiveText } from './live-text';
import { Text } from './text';

interface StepButtonsProps {
  /** The name of the value that the buttons change. */
  label: string;
  onStep: (sign: 1 | -1) => void;
  isAtMin?: boolean;
  isAtMax?: boolean;
}

export function StepButtons({ label, onStep, isAtMin, isAtMax }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={isAtMin}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={isAtMax}
        onPress={() => onStep(1)}
      />
    </>
  );
}

interface StepperProps {
  label: string;
  /** In ascending order. */
  values: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** Chooses from a short list of numbers without a keyboard. */
export function Stepper({ label, values, value, formatValue, onChange }: StepperProps): ReactNode {
  const lowerValue = values.findLast((candidate) => candidate < value) ?? value;
  const higherValue = values.find((candidate) => candidate > value) ?? value;
  return (
    <Row gap="xs">
      <Column fills accessible>
        <Text variant="caption" isBold>
          {label}
        </Text>
        <LiveText variant="heading">{formatValue(value)}</LiveText>
      </Column>
      <StepButtons
        label={label}
        isAtMin={lowerValue === value}
        isAtMax={higherValue === value}
        onStep={(sign) => onChange(sign > 0 ? higherValue : lowerValue)}
      />
    </Row>
  );
}
