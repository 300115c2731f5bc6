import type { Quantity } from '@well/domain/units';
import { Figure, type FigureProps } from '../../ui/figure.tsx';
import { useFormatter } from './preferences-provider.tsx';

type QuantityFigureProps = Pick<FigureProps, 'variant' | 'color'> & {
  /** In storage units. */
  value: number;
  quantity: Quantity;
  /** Text that follows the unit symbol. */
  suffix?: string;
};

export function QuantityFigure({ value, quantity, suffix, ...props }: QuantityFigureProps) {
  const formatter = useFormatter();
  const symbol = formatter.getSymbol(quantity);
  return (
    <Figure
      value={formatter.formatValue(value, quantity)}
      unit={suffix === undefined ? symbol : `${symbol} ${suffix}`}
      {...props}
    />
  );
}
